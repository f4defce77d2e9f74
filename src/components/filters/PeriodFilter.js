import { NAMED_PERIODS } from '@ambervial/domain/finance/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import MenuButton from '../controls/MenuButton';
import DatesDialog from './DatesDialog';

const OWN_DATES = 'dates';

/** Takes its props from `usePeriod`. An `optional` one also offers any time. */
const PeriodFilter = ({ value, period, optional, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPicking, setPicking] = useState(false);
  const named = name => ({ value: name, label: t(`reports.periods.${name ?? 'any'}`) });
  const hasDates = typeof value === 'object';

  return (
    <>
      <MenuButton
        icon="calendar-range"
        title={t('reports.period')}
        label={hasDates ? format.period(period) : undefined}
        options={[...(optional ? [undefined] : []), ...Object.keys(NAMED_PERIODS), OWN_DATES].map(
          named,
        )}
        value={hasDates ? OWN_DATES : value}
        onChange={chosen => (chosen === OWN_DATES ? setPicking(true) : onChange(chosen))}
      />
      {isPicking && (
        <DatesDialog period={period} onPick={onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
};

export default PeriodFilter;
