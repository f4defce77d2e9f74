import { passwordChangeSchema } from '@ambervial/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { useChangePasswordMutation } from '../../../../api/account';
import { Field, PasswordDialog } from '../../../../components';

const ChangePasswordDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const [change] = useChangePasswordMutation();

  return (
    <PasswordDialog
      schema={passwordChangeSchema}
      title={t('account.password.change')}
      message={t('account.password.message')}
      done={t('account.password.done')}
      onSubmit={change}
      onClose={onClose}
    >
      <Field
        submits
        name="newPassword"
        kind="password"
        autoComplete="new-password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
      />
    </PasswordDialog>
  );
};

export default ChangePasswordDialog;
