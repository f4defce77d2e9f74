import { useTranslation } from 'react-i18next';
import { useSaleQuery } from '../../../api/sales';
import { Card, QueryView, Screen } from '../../../components';
import ReceiptActions from './components/ReceiptActions';
import ReceiptView from './components/ReceiptView';

const ReceiptScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useSaleQuery(route.params.saleId);
  const sale = query.currentData;

  return (
    <Screen
      narrow
      title={t('sales.receipt.title', { receiptNo: sale?.receiptNo ?? '' })}
      footer={sale && <ReceiptActions sale={sale} />}
    >
      <QueryView query={query}>
        {() => (
          <Card padding={5}>
            <ReceiptView sale={sale} />
          </Card>
        )}
      </QueryView>
    </Screen>
  );
};

export default ReceiptScreen;
