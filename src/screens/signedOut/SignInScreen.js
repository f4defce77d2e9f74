import { LANGUAGES } from '@ambervial/domain/languages';
import { passwordSignInSchema } from '@ambervial/domain/schemas/auth';
import { useTranslation } from 'react-i18next';
import { useSignInMutation } from '../../api/auth';
import { Button, Field, Form, Row, WelcomeFrame } from '../../components';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useBeginSession } from './useBeginSession';

const SignInScreen = ({ navigation, onBackToLock }) => {
  const { t, i18n } = useTranslation();
  const [signIn] = useSignInMutation();
  const form = useSchemaForm({
    schema: passwordSignInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: useBeginSession(signIn),
  });
  const askForCode = purpose => () =>
    navigation.navigate('Email', { purpose, email: form.getValues('email') });

  return (
    <WelcomeFrame title={t('auth.signIn')} message={t('auth.welcomeBack')}>
      <Form form={form}>
        <Field name="email" kind="email" icon="email" label={t('auth.email')} />
        <Field
          submits
          name="password"
          kind="password"
          icon="lock"
          autoComplete="current-password"
          label={t('auth.password')}
        />
      </Form>
      <Button large label={t('auth.signIn')} busy={form.isBusy} onPress={form.submit} />
      <Button large kind="secondary" label={t('auth.emailCode')} onPress={askForCode('signIn')} />
      <Row wrap justify="space-between">
        <Button kind="link" label={t('auth.forgotPassword')} onPress={askForCode('reset')} />
        <Button kind="link" label={t('auth.purpose.signUp.title')} onPress={askForCode('signUp')} />
      </Row>
      <Row wrap justify={onBackToLock ? 'space-between' : 'center'}>
        {onBackToLock && (
          <Button
            kind="link"
            icon="arrow-left"
            label={t('auth.backToLock')}
            onPress={onBackToLock}
          />
        )}
        {LANGUAGES.filter(lng => lng !== i18n.resolvedLanguage).map(lng => (
          <Button
            key={lng}
            kind="link"
            icon="web"
            label={t('account.languageName', { lng })}
            onPress={() => i18n.changeLanguage(lng)}
          />
        ))}
      </Row>
    </WelcomeFrame>
  );
};

export default SignInScreen;
