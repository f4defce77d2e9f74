import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import SalesReport from './components/SalesReport';

/** The rows behind a figure in Analytics, for its `{branchId, from, to}`. */
const SalesRowsScreen = ({ route: { params } }) => {
  const { t } = useTranslation();

  return (
    <Screen fixed title={t('reports.salesAndRefunds')} subtitle={useFormat().period(params)}>
      <SalesReport params={params} />
    </Screen>
  );
};

export default SalesRowsScreen;
