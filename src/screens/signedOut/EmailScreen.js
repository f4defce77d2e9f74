import { codeRequestSchema } from '@ambervial/domain/schemas/auth';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../api/auth';
import { Button, Field, Form, WelcomeFrame } from '../../components';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const EmailScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: params.email },
    onSubmit: async ({ email }) => {
      await requestCode({ email }).unwrap();
      navigation.navigate('Code', { ...params, email });
    },
  });

  return (
    <WelcomeFrame
      title={t(`auth.purpose.${params.purpose}.title`)}
      message={t(`auth.purpose.${params.purpose}.message`)}
    >
      <Form form={form}>
        <Field submits name="email" kind="email" icon="mail" label={t('auth.email')} />
      </Form>
      <Button large label={t('auth.sendCode')} busy={form.isBusy} onPress={form.submit} />
      <Button kind="link" label={t('auth.backToSignIn')} onPress={navigation.goBack} />
    </WelcomeFrame>
  );
};

export default EmailScreen;
