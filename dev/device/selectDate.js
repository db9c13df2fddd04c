import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** Reports a complete `YYYY-MM-DD` within the picker's range the way the native picker does. */
export function selectDate(text, { minimumDate, maximumDate, onValueChange }) {
  const date = parseISO(text);
  if (text.length !== 10 || !isValid(date) || date < minimumDate || date > maximumDate) return;
  onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
}
