import { FormProvider } from 'react-hook-form';
import Column from '../layout/Column';
import FormError from './FormError';
import { SubmitContext } from './SubmitContext';

/** Holds the Fields of a `useSchemaForm` form, and shows a refusal that belongs to none of them. */
const Form = ({ form, hidesError, children }) => (
  <FormProvider {...form}>
    <SubmitContext value={form.submit}>
      <Column gap={5}>
        {children}
        {!hidesError && <FormError form={form} />}
      </Column>
    </SubmitContext>
  </FormProvider>
);

export default Form;
