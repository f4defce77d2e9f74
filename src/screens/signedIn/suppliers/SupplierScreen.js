import { useTranslation } from 'react-i18next';
import { useSupplierQuery } from '../../../api/suppliers';
import { Badge, LoadedScreen, Screen, Tabs, ToolButton } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import SupplierActions from './components/SupplierActions';
import { SUPPLIER_TABS } from './supplierTabs';

const SupplierScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const tabs = useOptions('suppliers.tab', Object.keys(SUPPLIER_TABS));
  const { id, tab = 'statement' } = route.params;
  const Content = SUPPLIER_TABS[tab];

  return (
    <LoadedScreen title={t('suppliers.supplier')} query={useSupplierQuery(id)}>
      {supplier => (
        <Screen
          fixed
          title={supplier.name}
          badge={supplier.archived && <Badge label={t('suppliers.archived')} />}
          tabs={
            <Tabs
              options={tabs}
              value={tab}
              onChange={chosen => navigation.setParams({ tab: chosen })}
            />
          }
          action={<SupplierActions as={ToolButton} supplier={supplier} />}
        >
          <Content supplierId={supplier.id} />
        </Screen>
      )}
    </LoadedScreen>
  );
};

export default SupplierScreen;
