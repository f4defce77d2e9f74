import { NAMED_PERIODS } from '@ambervial/domain/finance/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import DatesDialog from './DatesDialog';

const OWN_DATES = 'dates';

const PeriodFilter = ({ name, period, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPicking, setPicking] = useState(false);

  return (
    <>
      <MenuButton
        icon="date-range"
        title={t('reports.period')}
        label={name === OWN_DATES ? format.period(period) : undefined}
        options={[...Object.keys(NAMED_PERIODS), OWN_DATES].map(value => ({
          value,
          label: t(`reports.periods.${value}`),
        }))}
        value={name}
        onChange={chosen => (chosen === OWN_DATES ? setPicking(true) : onChange({ name: chosen }))}
      />
      {isPicking && (
        <DatesDialog
          period={period}
          onPick={dates => onChange({ name: OWN_DATES, dates })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default PeriodFilter;
