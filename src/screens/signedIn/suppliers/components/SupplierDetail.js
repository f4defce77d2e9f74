import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import SupplierDialog from './SupplierDialog';

const SupplierDetail = ({ supplier }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [isEditing, setEditing] = useState(false);

  return (
    <>
      <DetailRow label={t('suppliers.contact')} value={supplier.contact} />
      <DetailRow label={t('suppliers.terms')} value={supplier.terms} />
      {can('write', 'procurement') && (
        <Button
          kind="secondary"
          icon="edit"
          label={t('common.edit')}
          onPress={() => setEditing(true)}
        />
      )}
      {isEditing && <SupplierDialog supplier={supplier} onClose={() => setEditing(false)} />}
    </>
  );
};

export default SupplierDetail;
