import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Tabs, ToolButton } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import OpenInvoices from './components/OpenInvoices';
import SupplierDialog from './components/SupplierDialog';
import SupplierList from './components/SupplierList';

const SuppliersScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const tabs = useOptions('suppliers.tab', ['inUse', 'toPay', 'archived']);
  const { tab = 'inUse', open } = route.params ?? {};
  const show = navigation.replaceParams;
  const [isAdding, setAdding] = useState(false);

  return (
    <Screen
      fixed
      title={t('suppliers.title')}
      tabs={<Tabs options={tabs} value={tab} onChange={chosen => show({ tab: chosen })} />}
      action={
        can('write', 'procurement') && (
          <ToolButton
            kind="primary"
            icon="plus"
            label={t('suppliers.add')}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      {tab === 'toPay' ? (
        <OpenInvoices />
      ) : (
        <SupplierList
          key={tab}
          archived={tab === 'archived'}
          open={open}
          onOpen={supplier => show({ tab, open: supplier })}
        />
      )}
      {isAdding && (
        <SupplierDialog
          onChosen={supplier =>
            show({ tab: supplier.archived ? 'archived' : 'inUse', open: supplier })
          }
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
};

export default SuppliersScreen;
