import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useSupplierSearch } from '../useSupplierSearch';
import SupplierDialog from './SupplierDialog';
import SupplierList from './SupplierList';

const SupplierPicker = ({ title, onPick, onClose }) => {
  const { t } = useTranslation();
  const suppliers = useSupplierSearch();
  const [isAdding, setAdding] = useState(false);
  const [pick] = useAction(async supplier => {
    await onPick(supplier);
    onClose();
  });

  return (
    <Dialog
      fixed
      title={title}
      onClose={onClose}
      footer={
        <Button
          kind="secondary"
          icon="plus"
          label={t('suppliers.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <SupplierList {...suppliers} onPress={pick} />
      {isAdding && <SupplierDialog onChosen={pick} onClose={() => setAdding(false)} />}
    </Dialog>
  );
};

export default SupplierPicker;
