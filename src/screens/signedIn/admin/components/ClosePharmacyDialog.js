import { useTranslation } from 'react-i18next';
import { useCloseTenantMutation } from '../../../../api/tenant';
import { PasswordDialog } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const ClosePharmacyDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const { name } = useWorkspace().tenant;
  const [closePharmacy] = useCloseTenantMutation();

  return (
    <PasswordDialog
      title={t('admin.closure.question', { name })}
      message={t('admin.closure.message')}
      done={t('admin.closure.done', { name })}
      submitKind="danger"
      submitLabel={t('admin.closure.confirm')}
      onSubmit={closePharmacy}
      onClose={onClose}
    />
  );
};

export default ClosePharmacyDialog;
