import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo } from 'react';
import { SheetHost } from '../components/SheetHost.js';
import { useTheme } from '../theme/index.js';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { accent, background, surface, text } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: accent, background, card: surface, text },
    };
  }, [colors, colorScheme]);
}

/**
 * A native stack of `screens` (route name → component), starting at the first one or with the
 * history `initialRouteNames`. `Providers` wraps the screens and sheets, and can navigate.
 */
export function FlowNavigator({ screens, initialRouteNames, screenLayout, Providers = Fragment }) {
  const initialState = initialRouteNames && {
    routes: initialRouteNames.map((name) => ({ name })),
  };
  return (
    <NavigationContainer theme={useNavigationTheme()} initialState={initialState}>
      <Providers>
        <SheetHost>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </SheetHost>
      </Providers>
    </NavigationContainer>
  );
}
