export const ART_CREDITS = [
  { name: 'Fluent Emoji', notice: '© Microsoft Corporation', licence: 'MIT' },
  { name: 'Ionicons', notice: '© 2015-present Ionic', licence: 'MIT' },
  { name: 'Lorelei', notice: 'Lisa Wischofsky, DiceBear', licence: 'CC0-1.0' },
];

/** `packages` names the dependencies that a credit covers; a trailing '*' matches any suffix. */
export const SOFTWARE_CREDITS = [
  {
    name: 'React and React Native',
    notice: '© Meta Platforms, Inc. and affiliates',
    licence: 'MIT',
    packages: ['react', 'react-native'],
  },
  {
    name: 'Expo',
    notice: '© 2015-present 650 Industries, Inc.',
    licence: 'MIT',
    packages: ['expo', 'expo-*'],
  },
  {
    name: 'Expo Vector Icons',
    notice: '© 2015 Joel Arvidsson, © 2020 650 Industries',
    licence: 'MIT',
    packages: ['@expo/vector-icons'],
  },
  {
    name: 'Firebase JavaScript SDK',
    notice: '© Google LLC',
    licence: 'Apache-2.0',
    packages: ['firebase'],
  },
  {
    name: 'React Navigation',
    notice: '© 2017 React Navigation Contributors',
    licence: 'MIT',
    packages: ['@react-navigation/*'],
  },
  {
    name: 'Reanimated, Worklets, Gesture Handler and Screens',
    notice: '© 2016, 2018 Software Mansion',
    licence: 'MIT',
    packages: [
      'react-native-reanimated',
      'react-native-worklets',
      'react-native-gesture-handler',
      'react-native-screens',
    ],
  },
  {
    name: 'Async Storage and NetInfo',
    notice: '© 2015-present Facebook, Inc.',
    licence: 'MIT',
    packages: ['@react-native-async-storage/*', '@react-native-community/netinfo'],
  },
  {
    name: 'Bottom Sheet',
    notice: '© 2020 Mo Gorhom',
    licence: 'MIT',
    packages: ['@gorhom/bottom-sheet'],
  },
  {
    name: 'date-fns',
    notice: '© 2021, 2024 Sasha Koss and Lesha Koss',
    licence: 'MIT',
    packages: ['date-fns', '@date-fns/*'],
  },
  {
    name: 'DateTimePicker',
    notice: '© 2019 React Native Community',
    licence: 'MIT',
    packages: ['@react-native-community/datetimepicker'],
  },
  {
    name: 'FlashList',
    notice: '© 2022-present Shopify Inc.',
    licence: 'MIT',
    packages: ['@shopify/flash-list'],
  },
  {
    name: 'i18next',
    notice: '© 2011-present i18next',
    licence: 'MIT',
    packages: ['i18next', 'react-i18next'],
  },
  {
    name: 'Keyboard Controller',
    notice: '© 2021 Kiryl Ziusko',
    licence: 'MIT',
    packages: ['react-native-keyboard-controller'],
  },
  {
    name: 'Multi Slider',
    notice: '© 2015-2016 jrans, © Tomas Roos',
    licence: 'MIT',
    packages: ['@ptomasroos/*'],
  },
  { name: 'p-timeout', notice: '© Sindre Sorhus', licence: 'MIT', packages: ['p-timeout'] },
  {
    name: 'Pager View',
    notice: '© 2021 Callstack',
    licence: 'MIT',
    packages: ['react-native-pager-view'],
  },
  {
    name: 'React Error Boundary',
    notice: '© 2020 Brian Vaughn',
    licence: 'MIT',
    packages: ['react-error-boundary'],
  },
  {
    name: 'React Hook Form',
    notice: '© 2019-present Beier (Bill) Luo',
    licence: 'MIT',
    packages: ['react-hook-form', '@hookform/*'],
  },
  {
    name: 'Safe Area Context',
    notice: '© 2019 Th3rd Wave',
    licence: 'MIT',
    packages: ['react-native-safe-area-context'],
  },
  { name: 'Sentry', notice: '© 2017-2024 Sentry', licence: 'MIT', packages: ['@sentry/*'] },
  {
    name: 'TanStack Query',
    notice: '© 2021-present Tanner Linsley',
    licence: 'MIT',
    packages: ['@tanstack/*'],
  },
  { name: 'Valibot', notice: '© Fabian Hiller', licence: 'MIT', packages: ['valibot'] },
];

export const LICENCE_TEXTS = {
  MIT: 'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:\n\nThe above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.\n\nTHE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
  'Apache-2.0':
    'Licensed under the Apache License, Version 2.0 (the "License"); you may not use this file except in compliance with the License. You may obtain a copy of the License at https://www.apache.org/licenses/LICENSE-2.0\n\nUnless required by applicable law or agreed to in writing, software distributed under the License is distributed on an "AS IS" BASIS, WITHOUT WARRANTIES OR CONDITIONS OF ANY KIND, either express or implied. See the License for the specific language governing permissions and limitations under the License.',
  'CC0-1.0': 'Dedicated to the public domain: https://creativecommons.org/publicdomain/zero/1.0/',
};
