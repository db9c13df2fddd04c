import { Portal } from '@gorhom/portal';
import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SheetHost, SheetLayer } from './SheetHost.js';

function createHost({ isSheetPresented }) {
  return (
    <SheetHost>
      <Text>Screen</Text>
      {isSheetPresented && (
        <Portal>
          <SheetLayer>
            <Text>Sheet</Text>
          </SheetLayer>
        </Portal>
      )}
    </SheetHost>
  );
}

function isScreenHiddenFromTalkBack() {
  return (
    screen.UNSAFE_queryAllByProps({ importantForAccessibility: 'no-hide-descendants' }).length > 0
  );
}

test('leaves only the presented sheet to screen readers', async () => {
  await renderAsync(createHost({ isSheetPresented: true }));

  expect(screen.getByText('Sheet')).toBeOnTheScreen();
  expect(isScreenHiddenFromTalkBack()).toBe(true);
});

test('returns the screen to screen readers once the sheet is gone', async () => {
  await renderAsync(createHost({ isSheetPresented: true }));

  await screen.rerenderAsync(createHost({ isSheetPresented: false }));

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
