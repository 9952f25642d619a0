import { useController } from 'react-hook-form';
import { TextField } from './TextField.js';

/** A TextField bound to the react-hook-form field `name`. */
export function FormField({ control, name, rules, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
