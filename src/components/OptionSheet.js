import { OptionCard } from './OptionCard.js';
import { Sheet } from './Sheet.js';

/** A single choice. `options` is `[{ value, title, subtitle, icon }]`. Choosing one closes it. */
export function OptionSheet({ options, value, onChange, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <OptionCard
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(optionValue);
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
