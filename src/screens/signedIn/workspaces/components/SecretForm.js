import { unlockSchema } from '@ambervial/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { Button, Field, Form } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

/** `secret` is 'pin' or 'password'. */
const SecretForm = ({ secret, autoFocus, onSubmit }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: unlockSchema,
    defaultValues: { [secret]: '' },
    onSubmit,
  });

  return (
    <>
      <Form form={form}>
        <Field
          submits
          autoFocus={autoFocus}
          name={secret}
          kind={secret}
          icon="lock"
          label={t(`account.${secret}.label`)}
        />
      </Form>
      <Button large label={t('workspaces.lock.unlock')} busy={form.isBusy} onPress={form.submit} />
    </>
  );
};

export default SecretForm;
