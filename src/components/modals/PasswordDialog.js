import { passwordCheckSchema } from '@ambervial/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { settled } from '../../utils/settled';
import { toast } from '../../utils/toast';
import Text from '../display/Text';
import Field from '../form/Field';
import FormDialog from './FormDialog';

/** A form for what needs the person's password. The children are the `schema`'s other fields, and any `done` is said at the end. */
const PasswordDialog = ({
  schema = passwordCheckSchema,
  message,
  done,
  onSubmit,
  children,
  ...dialog
}) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    defaultValues: Object.fromEntries(Object.keys(schema.shape).map(name => [name, ''])),
    onSubmit: async values => {
      await settled(onSubmit(values));
      dialog.onClose();
      if (done) {
        toast(done);
      }
    },
  });

  return (
    <FormDialog form={form} {...dialog}>
      <Text>{message}</Text>
      <Field
        name="password"
        kind="password"
        autoComplete="current-password"
        label={t('account.password.current')}
      />
      {children}
    </FormDialog>
  );
};

export default PasswordDialog;
