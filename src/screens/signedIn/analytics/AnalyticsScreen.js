import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalyticsQuery } from '../../../api/reports';
import { BranchFilter, FilterBar, PeriodFilter, QueryView, Screen } from '../../../components';
import { useFreshOnFocus } from '../../../hooks/useFreshOnFocus';
import { usePeriod } from '../../../hooks/usePeriod';
import Figures from './components/Figures';

const AnalyticsScreen = () => {
  const { t } = useTranslation();
  const [period, periodFilter] = usePeriod('thirtyDays');
  const [branchId, setBranchId] = useState();
  const params = { ...period, branchId };
  const analytics = useFreshOnFocus(useAnalyticsQuery(params));

  return (
    <Screen title={t('common.section.Analytics')}>
      <FilterBar>
        <PeriodFilter {...periodFilter} />
        <BranchFilter value={branchId} onChange={setBranchId} />
      </FilterBar>
      <QueryView query={analytics}>
        {figures => <Figures figures={figures} {...params} />}
      </QueryView>
    </Screen>
  );
};

export default AnalyticsScreen;
