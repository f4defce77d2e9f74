import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SplitView, ToolButton } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import SupplierDetail from './components/SupplierDetail';
import SupplierDialog from './components/SupplierDialog';
import SupplierList from './components/SupplierList';
import { useSupplierSearch } from './useSupplierSearch';

const SuppliersScreen = () => {
  const { t } = useTranslation();
  const mayEdit = useWorkspace().can('write', 'procurement');
  const suppliers = useSupplierSearch();
  const [open, setOpen] = useState();
  const [editing, setEditing] = useState();

  return (
    <Screen
      fixed
      title={t('suppliers.title')}
      action={
        mayEdit && (
          <ToolButton
            kind="primary"
            icon="plus"
            label={t('suppliers.add')}
            onPress={() => setEditing({})}
          />
        )
      }
    >
      <SplitView
        fixed
        detailWidth={520}
        detailTitle={open?.name}
        detail={open && <SupplierDetail key={open.id} supplier={open} />}
        detailFooter={
          mayEdit && (
            <Button
              kind="secondary"
              icon="pencil"
              label={t('common.edit')}
              onPress={() => setEditing({ supplier: open })}
            />
          )
        }
        list={suppliers.query}
        onOpen={setOpen}
        onClose={() => setOpen(undefined)}
      >
        <SupplierList {...suppliers} selectedId={open?.id} onPress={setOpen} />
      </SplitView>
      {editing && (
        <SupplierDialog {...editing} onChosen={setOpen} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
};

export default SuppliersScreen;
