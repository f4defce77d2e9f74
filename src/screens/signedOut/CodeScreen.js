import { codeSignInSchema, passwordResetSchema } from '@ambervial/domain/schemas/auth';
import { useTranslation } from 'react-i18next';
import {
  useRequestCodeMutation,
  useResetPasswordMutation,
  useSignInMutation,
} from '../../api/auth';
import { Button, Field, Form, Row, WelcomeFrame } from '../../components';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../utils/toast';
import { useBeginSession } from './useBeginSession';

const CodeScreen = ({ navigation, route }) => {
  const { email, purpose } = route.params;
  const isReset = purpose === 'reset';
  const { t } = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  const [signIn] = useSignInMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useSchemaForm({
    schema: isReset ? passwordResetSchema : codeSignInSchema,
    defaultValues: { email, code: '' },
    onSubmit: useBeginSession(isReset ? resetPassword : signIn),
  });

  const sendAgain = async () => {
    await requestCode({ email }).unwrap();
    toast(t('auth.codeSentAgain'));
  };

  return (
    <WelcomeFrame title={t('auth.checkEmail')} message={t('auth.codeSent', { email })}>
      <Form form={form}>
        <Field
          submits
          name="code"
          kind="code"
          inputMode="numeric"
          icon="pin"
          autoComplete="one-time-code"
          label={t('auth.code')}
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
      <Row wrap justify="space-between">
        <Button kind="link" label={t('auth.changeEmail')} onPress={navigation.goBack} />
        <Button kind="link" label={t('auth.sendAgain')} onPress={sendAgain} />
      </Row>
    </WelcomeFrame>
  );
};

export default CodeScreen;
