import { createThemedStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';

/** One radio option as a row card. Takes the props of ListRow. */
export function OptionCard({ isSelected, style, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      }
      style={[styles.option, isSelected && styles.selected, style]}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.accent },
}));
