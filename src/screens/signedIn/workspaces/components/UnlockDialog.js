import { useTranslation } from 'react-i18next';
import { Dialog, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import UnlockForm from './UnlockForm';

const UnlockDialog = ({ onUnlock, onClose }) => {
  const { t } = useTranslation();
  const { fullName } = useWorkspace().profile;

  return (
    <Dialog title={t('workspaces.private.title')} onClose={onClose}>
      <Text>{t('workspaces.private.message', { name: fullName })}</Text>
      <UnlockForm autoFocus onUnlock={onUnlock} />
    </Dialog>
  );
};

export default UnlockDialog;
