import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { addDays } from '@ambervial/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateInput, Screen, Tabs } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import BranchFilter from './components/BranchFilter';
import ExpiringReport from './components/ExpiringReport';
import PeriodFilter from './components/PeriodFilter';
import SalesReport from './components/SalesReport';
import ValuationReport from './components/ValuationReport';
import { usePeriod } from './usePeriod';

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
      tabs={
        <Tabs
          options={names.map(value => ({ value, label: t(`reports.tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      <Report params={{ branchId, ...(date ? { to: date } : period) }}>
        {date ? (
          <View style={styles.date}>
            <DateInput
              label={t(`reports.dateFor.${tab}`)}
              value={date}
              onChange={chosen => setDates({ ...dates, [tab]: chosen })}
            />
          </View>
        ) : (
          <PeriodFilter {...periodFilter} />
        )}
        <BranchFilter value={branchId} onChange={setBranchId} />
      </Report>
    </Screen>
  );
};

const styles = StyleSheet.create({
  date: { minWidth: 220 },
});

export default ReportsScreen;
