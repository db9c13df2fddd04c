import { TextInput } from 'react-native';
import { selectDate } from './selectDate.js';

export function FakeDateTimePicker(props) {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel="YYYY-MM-DD"
      onChangeText={(text) => selectDate(text, props)}
    />
  );
}
