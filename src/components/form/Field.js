import { useContext } from 'react';
import { useController } from 'react-hook-form';
import { SubmitContext } from './SubmitContext';
import TextInput from './TextInput';

/**
 * Ties an input to the Form around it. `as` is any component that takes `value`, `onChange` and `error`.
 * With `submits`, the keyboard's return key sends the form.
 */
const Field = ({ as: Input = TextInput, name, submits, ...props }) => {
  const submit = useContext(SubmitContext);
  const { field, fieldState } = useController({ name });

  return (
    <Input
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message ?? fieldState.error?.root?.message}
      {...(submits && { enterKeyHint: 'go', onSubmitEditing: submit })}
      {...props}
    />
  );
};

export default Field;
