import { useTranslation } from 'react-i18next';
import { useChangeSupplierMutation } from '../../../../api/suppliers';
import { Button, ConfirmButton } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const ArchiveSupplierButton = ({ supplier: { id, name, archived } }) => {
  const { t } = useTranslation();
  const [change] = useChangeSupplierMutation();

  if (!useWorkspace().can('write', 'procurement')) {
    return null;
  }
  return archived ? (
    <Button
      kind="link"
      label={t('suppliers.restore')}
      onPress={() => change({ id, archived: false })}
    />
  ) : (
    <ConfirmButton
      kind="link"
      label={t('suppliers.archive')}
      title={t('suppliers.archiveTitle', { name })}
      message={t('suppliers.archiveMessage')}
      onConfirm={() => change({ id, archived: true })}
    />
  );
};

export default ArchiveSupplierButton;
