import { codeRequestSchema } from '@ambervial/domain/schemas/auth';
import { useTranslation } from 'react-i18next';
import { Button, Field, Form, WelcomeFrame } from '../../components';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestCode } from './useRequestCode';

const EmailScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: params.email },
    onSubmit: async ({ email }) => {
      const { notice } = await requestCode(email);
      navigation.navigate('Code', { ...params, email, notice });
    },
  });

  return (
    <WelcomeFrame
      title={t(`auth.purpose.${params.purpose}.title`)}
      message={t(`auth.purpose.${params.purpose}.message`)}
    >
      <Form form={form}>
        <Field submits name="email" kind="email" icon="email" label={t('auth.email')} />
      </Form>
      <Button large label={t('auth.sendCode')} busy={form.isBusy} onPress={form.submit} />
      <Button kind="link" label={t('auth.backToSignIn')} onPress={navigation.goBack} />
    </WelcomeFrame>
  );
};

export default EmailScreen;
