import { FlashList } from '@shopify/flash-list';
import { renderAsync, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ListCell } from './ListCell.js';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } };

function createList(items) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

test('ignores a layout event that arrives after its row was removed', async () => {
  await renderAsync(createList(['first', 'second', 'third']));
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1).findByType(View).props;

  await screen.rerenderAsync(createList(['first']));

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});

test('passes on the layout event of a mounted row', async () => {
  const onLayout = jest.fn();
  await renderAsync(<ListCell index={0} onLayout={onLayout} testID="cell" />);

  screen.getByTestId('cell').props.onLayout(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
