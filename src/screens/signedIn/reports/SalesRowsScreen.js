import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchFilter, PeriodFilter, Screen } from '../../../components';
import { usePeriod } from '../../../hooks/usePeriod';
import SalesReport from './components/SalesReport';

/** The rows behind a figure in Analytics, starting from its `branchId` and `period`. */
const SalesRowsScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const [branchId, setBranchId] = useState(params.branchId);
  const [period, periodFilter] = usePeriod(params.period);

  return (
    <Screen fixed title={t('reports.salesAndRefunds')}>
      <SalesReport params={{ branchId, ...period }}>
        <PeriodFilter {...periodFilter} />
        <BranchFilter value={branchId} onChange={setBranchId} />
      </SalesReport>
    </Screen>
  );
};

export default SalesRowsScreen;
