import { signUpSchema } from '@ambervial/domain/schemas/auth';
import { useTranslation } from 'react-i18next';
import { useFinishSignUpMutation } from '../../../api/auth';
import { Button, Field, Form, SignOutButton, Text, WelcomeFrame } from '../../../components';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const WelcomeScreen = () => {
  const { t } = useTranslation();
  const [finishSignUp, { isSuccess }] = useFinishSignUpMutation();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { fullName: '', password: '' },
    onSubmit: finishSignUp,
  });

  return (
    <WelcomeFrame title={t('auth.welcome')} message={t('auth.finishSignUp')}>
      <Form form={form}>
        <Field
          name="fullName"
          icon="account"
          autoComplete="name"
          autoCapitalize="words"
          label={t('auth.fullName')}
        />
        <Field
          submits
          name="password"
          kind="password"
          icon="lock"
          autoComplete="new-password"
          label={t('auth.password')}
          hint={t('auth.passwordHint')}
        />
      </Form>
      <Text variant="secondary">{t('common.notMedicalAdvice')}</Text>
      <Button
        large
        label={t('auth.getStarted')}
        busy={form.isBusy || isSuccess}
        onPress={form.submit}
      />
      <SignOutButton kind="link" />
    </WelcomeFrame>
  );
};

export default WelcomeScreen;
