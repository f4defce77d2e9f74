import { useContext } from 'react';
import { useController } from 'react-hook-form';
import NumberInput from './NumberInput';
import { SubmitContext } from './SubmitContext';
import TextInput from './TextInput';

const INPUT_OF_KIND = { whole: NumberInput, decimal: NumberInput };

/**
 * Ties an input to the Form around it. `as` is any component that takes `value`, `onChange` and `error`.
 * With `submits`, the keyboard's return key sends the form.
 */
const Field = ({ as, name, submits, ...props }) => {
  const Input = as ?? INPUT_OF_KIND[props.kind] ?? TextInput;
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
