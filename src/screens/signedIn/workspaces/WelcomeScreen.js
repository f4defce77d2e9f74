import { signUpSchema } from '@ambervial/domain/schemas/auth';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useFinishSignUpMutation } from '../../../api/auth';
import { Button, Field, Form, SignOutButton, Text, WelcomeFrame } from '../../../components';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { firstRunMoved } from '../../../redux/slices/workspaceSlice';

const WelcomeScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { profile, invites } = useWorkspace();
  const [finishSignUp, { isSuccess }] = useFinishSignUpMutation();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { fullName: '', password: '' },
    onSubmit: values => {
      // Before it is sent, so that a lost reply does not lose the question. An invite already says why they came.
      if (!profile.fullName && invites.length === 0) {
        dispatch(firstRunMoved('asking'));
      }
      return finishSignUp(values);
    },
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
