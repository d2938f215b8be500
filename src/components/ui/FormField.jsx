import { useController } from 'react-hook-form';
import TextField from './TextField';

/** Binds a TextField or NumberField to the field `name` of the surrounding form. */
export default function FormField({
  name,
  validate,
  component: Field = TextField,
  onChangeText,
  ...fieldProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name, rules: { validate } });

  function handleChangeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <Field
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
