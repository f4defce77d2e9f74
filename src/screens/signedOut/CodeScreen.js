import { codeSignInSchema, passwordResetSchema } from '@ambervial/domain/schemas/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetPasswordMutation, useSignInMutation } from '../../api/auth';
import { Banner, Button, Field, Form, Row, WelcomeFrame } from '../../components';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../utils/toast';
import { useBeginSession } from './useBeginSession';
import { useRequestCode } from './useRequestCode';

const CodeScreen = ({ navigation, route }) => {
  const { email, purpose, notice } = route.params;
  const isReset = purpose === 'reset';
  const { t } = useTranslation();
  const [isLong, setLong] = useState(false);
  const requestCode = useRequestCode();
  const [signIn] = useSignInMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useSchemaForm({
    schema: isReset ? passwordResetSchema : codeSignInSchema,
    defaultValues: { email, code: '' },
    onSubmit: useBeginSession(isReset ? resetPassword : signIn),
  });

  const sendAgain = async () => {
    const outcome = await requestCode(email);
    navigation.setParams(outcome);
    toast(outcome.notice ?? t('auth.codeSentAgain'));
  };
  const switchCode = () => {
    form.resetField('code');
    form.clearErrors('root');
    setLong(!isLong);
  };

  return (
    <WelcomeFrame title={t('auth.checkEmail')} message={t('auth.codeSent', { email })}>
      {notice && <Banner message={notice} />}
      <Form form={form}>
        <Field
          submits
          name="code"
          kind="code"
          inputMode={isLong ? 'text' : 'numeric'}
          icon="key-variant"
          autoComplete="one-time-code"
          label={t(isLong ? 'auth.longCode' : 'auth.code')}
          hint={isLong ? t('auth.longCodeHint') : undefined}
        />
        {isReset && (
          <Field
            submits
            name="password"
            kind="password"
            icon="lock"
            autoComplete="new-password"
            label={t('auth.newPassword')}
            hint={t('auth.passwordHint')}
          />
        )}
      </Form>
      <Button
        large
        label={t(isReset ? 'auth.setPassword' : 'common.continue')}
        busy={form.isBusy}
        onPress={form.submit}
      />
      {form.formState.isSubmitted && (
        <Button
          large
          kind="secondary"
          label={t(isLong ? 'auth.useSixDigits' : 'auth.useLongCode')}
          onPress={switchCode}
        />
      )}
      <Row wrap justify="space-between">
        <Button kind="link" label={t('auth.changeEmail')} onPress={navigation.goBack} />
        <Button kind="link" label={t('auth.sendAgain')} onPress={sendAgain} />
      </Row>
    </WelcomeFrame>
  );
};

export default CodeScreen;
