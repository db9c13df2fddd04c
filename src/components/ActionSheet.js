import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/** A menu. `actions` holds ListRow props; falsy entries are skipped. Choosing one closes it. */
export function ActionSheet({ actions, children, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {children}
      {actions.filter(Boolean).map(({ onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          trailing={null}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
