import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, FigureRow } from '../../../../components';
import Ageing from '../../balances/components/Ageing';
import BalanceStats from '../../balances/components/BalanceStats';
import { SUPPLIER_TABS } from '../supplierTabs';
import ArchiveSupplierButton from './ArchiveSupplierButton';
import SupplierContact from './SupplierContact';

const SupplierDetail = ({ supplier }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {supplier.archived && <Badge label={t('suppliers.archived')} />}
      <SupplierContact supplier={supplier} />
      <BalanceStats of={supplier} />
      <Ageing of={supplier} />
      <Column gap={0}>
        {Object.keys(SUPPLIER_TABS).map(tab => (
          <FigureRow
            key={tab}
            title={t(`suppliers.tab.${tab}`)}
            icon="chevron-right"
            onPress={() => navigation.navigate('Supplier', { id: supplier.id, tab })}
          />
        ))}
      </Column>
      <ArchiveSupplierButton supplier={supplier} />
    </>
  );
};

export default memo(SupplierDetail);
