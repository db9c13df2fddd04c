import { TextField } from './TextField.js';

export function EmailField(fieldProps) {
  return (
    <TextField
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...fieldProps}
    />
  );
}
