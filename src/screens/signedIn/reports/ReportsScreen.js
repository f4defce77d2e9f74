import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { addDays } from '@ambervial/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchFilter, DateFilter, PeriodFilter, Screen, Tabs } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { usePeriod } from '../../../hooks/usePeriod';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import ExpiringReport from './components/ExpiringReport';
import SalesReport from './components/SalesReport';
import ValuationReport from './components/ValuationReport';

// A stock report takes one date, at first `daysAhead` of today; the sales report takes a period.
const REPORTS = {
  sales: { Report: SalesReport, module: 'salesReports' },
  valuation: { Report: ValuationReport, module: 'stockReports', daysAhead: 0 },
  expiring: { Report: ExpiringReport, module: 'stockReports', daysAhead: EXPIRING_DAYS },
};

const ReportsScreen = () => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const today = useToday();
  const names = Object.keys(REPORTS).filter(name => can('read', REPORTS[name].module));
  const tabs = useOptions('reports.tab', names);
  const [tab, setTab] = useState(names[0]);
  const [branchId, setBranchId] = useState();
  const [period, periodFilter] = usePeriod('thirtyDays');
  const [dates, setDates] = useState({});
  const { Report, daysAhead } = REPORTS[tab];
  const date = daysAhead !== undefined && (dates[tab] ?? addDays(today, daysAhead));

  return (
    <Screen
      fixed
      title={t('common.section.Reports')}
      tabs={<Tabs options={tabs} value={tab} onChange={setTab} />}
    >
      <Report params={{ branchId, ...(date ? { to: date } : period) }}>
        {date ? (
          <DateFilter
            label={t(`reports.dateFor.${tab}`)}
            value={date}
            onChange={chosen => setDates({ ...dates, [tab]: chosen })}
          />
        ) : (
          <PeriodFilter {...periodFilter} />
        )}
        <BranchFilter value={branchId} onChange={setBranchId} />
      </Report>
    </Screen>
  );
};

export default ReportsScreen;
