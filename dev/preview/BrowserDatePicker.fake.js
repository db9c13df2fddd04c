import { formatISO } from 'date-fns/formatISO';
import { selectDate } from '../device/selectDate.js';

const formatDate = (date) => date && formatISO(date, { representation: 'date' });

export function BrowserDatePicker(props) {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label="YYYY-MM-DD"
      defaultValue={formatDate(props.value)}
      min={formatDate(props.minimumDate)}
      max={formatDate(props.maximumDate)}
      onChange={(event) => selectDate(event.target.value, props)}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  alignSelf: 'center',
  margin: '24px 0',
  padding: '14px 20px',
  border: 0,
  borderRadius: 14,
  background: '#8882',
  font: '600 22px system-ui, sans-serif',
};
