import { useController } from 'react-hook-form';
import { Field } from './Field.js';
import { SegmentedControl } from './SegmentedControl.js';

/** A SegmentedControl bound to react-hook-form. */
export function SegmentedField({ control, name, label, options }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field ref={ref} label={label} errorCode={error?.message}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
