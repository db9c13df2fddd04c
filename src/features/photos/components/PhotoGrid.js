import { StyleSheet, View } from 'react-native';

const GAP = 10;
const CELL_ASPECT_RATIO = 0.9;

/** Lays out six slots: the main one over two rows and columns, two beside it and three below. */
export function PhotoGrid({ renderSlot }) {
  const renderCell = (slotIndex, style) => (
    <View key={slotIndex} style={style}>
      {renderSlot(slotIndex)}
    </View>
  );
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.mainCell}>{renderSlot(0)}</View>
        <View style={styles.column}>
          {[1, 2].map((slotIndex) => renderCell(slotIndex, styles.sideCell))}
        </View>
      </View>
      <View style={styles.row}>
        {[3, 4, 5].map((slotIndex) => renderCell(slotIndex, styles.bottomCell))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  mainCell: { flexGrow: 2, flexBasis: GAP },
  column: { flexGrow: 1, flexBasis: 0, gap: GAP },
  sideCell: { aspectRatio: CELL_ASPECT_RATIO },
  bottomCell: { flex: 1, aspectRatio: CELL_ASPECT_RATIO },
});
