import { useTranslation } from 'react-i18next';
import { useRequestDeletionMutation } from '../../../../api/account';
import { PasswordDialog } from '../../../../components';
import { useSession } from '../../../../hooks/useSession';

const DeleteAccountDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [requestDeletion] = useRequestDeletionMutation();

  return (
    <PasswordDialog
      title={t('account.deletion.question')}
      message={t('account.deletion.message')}
      done={t('account.deletion.done')}
      submitKind="danger"
      submitLabel={t('account.deletion.confirm')}
      onSubmit={values =>
        requestDeletion(values)
          .unwrap()
          .then(() => signOut({ keepsSales: false }))
      }
      onClose={onClose}
    />
  );
};

export default DeleteAccountDialog;
