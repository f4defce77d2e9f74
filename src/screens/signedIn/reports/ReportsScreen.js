import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { addDays } from '@ambervial/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BranchFilter,
  DateFilter,
  MenuButton,
  PeriodFilter,
  Screen,
  Tabs,
} from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { usePeriod } from '../../../hooks/usePeriod';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import ExpiringReport from './components/ExpiringReport';
import JournalAccounts from './components/JournalAccounts';
import JournalEntries from './components/JournalEntries';
import ProfitReport from './components/ProfitReport';
import SalesByCashier from './components/SalesByCashier';
import SalesByLine from './components/SalesByLine';
import SalesByPayment from './components/SalesByPayment';
import SalesReport from './components/SalesReport';
import TaxReport from './components/TaxReport';
import ValuationReport from './components/ValuationReport';

// A stock report takes one date, at first `daysAhead` of today; the others take a period.
const REPORTS = {
  sales: {
    module: 'salesReports',
    views: {
      receipt: SalesReport,
      line: SalesByLine,
      payment: SalesByPayment,
      cashier: SalesByCashier,
    },
  },
  profit: { module: 'salesReports', views: { account: ProfitReport } },
  tax: { module: 'salesReports', views: { rate: TaxReport } },
  journal: { module: 'salesReports', views: { account: JournalAccounts, entry: JournalEntries } },
  valuation: { module: 'stockReports', views: { product: ValuationReport }, daysAhead: 0 },
  expiring: { module: 'stockReports', views: { batch: ExpiringReport }, daysAhead: EXPIRING_DAYS },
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
  const [chosenViews, setChosenViews] = useState({});
  const { views, daysAhead } = REPORTS[tab];
  const viewNames = Object.keys(views);
  const viewOptions = useOptions('reports.view', viewNames.length > 1 ? viewNames : []);
  const view = chosenViews[tab] ?? viewNames[0];
  const Report = views[view];
  const date = daysAhead !== undefined && (dates[tab] ?? addDays(today, daysAhead));

  return (
    <Screen
      fixed
      title={t('common.section.Reports')}
      tabs={<Tabs options={tabs} value={tab} onChange={setTab} />}
      action={
        viewOptions.length > 0 && (
          <MenuButton
            icon="format-list-bulleted"
            title={t('reports.show')}
            options={viewOptions}
            value={view}
            onChange={chosen => setChosenViews({ ...chosenViews, [tab]: chosen })}
          />
        )
      }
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
