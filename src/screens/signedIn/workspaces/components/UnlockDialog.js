import { useTranslation } from 'react-i18next';
import { useUnlockMutation } from '../../../../api/account';
import { Dialog, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import UnlockForm from './UnlockForm';

const UnlockDialog = ({ onUnlock, onClose }) => {
  const { t } = useTranslation();
  const { fullName, hasPin } = useWorkspace().profile;
  const [unlock] = useUnlockMutation();

  return (
    <Dialog title={t('workspaces.private.title')} onClose={onClose}>
      <Text>{t('workspaces.private.message', { name: fullName })}</Text>
      <UnlockForm
        autoFocus
        hasPin={hasPin}
        onSubmit={secret => unlock(secret).unwrap().then(onUnlock)}
      />
    </Dialog>
  );
};

export default UnlockDialog;
