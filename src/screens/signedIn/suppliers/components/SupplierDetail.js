import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Column, DetailRow, FigureRow, Text } from '../../../../components';
import Ageing from '../../balances/components/Ageing';
import BalanceStats from '../../balances/components/BalanceStats';
import { SUPPLIER_TABS } from '../supplierTabs';
import ArchiveSupplierButton from './ArchiveSupplierButton';

const SupplierDetail = ({ supplier }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const given = names => names.filter(name => supplier[name] !== null);
  const facts = given(['phone', 'email', 'daysToPay']);
  const notes = given(['contact', 'terms']);

  return (
    <>
      {supplier.archived && <Badge label={t('suppliers.archived')} />}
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
      {facts.map(name => (
        <DetailRow key={name} label={t(`suppliers.${name}`)} value={supplier[name]} />
      ))}
      {notes.map(name => (
        <Text key={name} selectable tone="muted">
          {supplier[name]}
        </Text>
      ))}
      <ArchiveSupplierButton supplier={supplier} />
    </>
  );
};

export default SupplierDetail;
