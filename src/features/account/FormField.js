import {useController} from 'react-hook-form';

import TextField from '../../components/TextField';

/** A TextField bound to the field `name` of a form. Other props go to TextField. */
export default function FormField({control, name, ...textFieldProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
}
