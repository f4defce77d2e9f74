import { YEAR_DAYS } from '@ambervial/domain/health/longTrend';
import { TREND_DAYS } from '@ambervial/domain/health/trends';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../../components';

/** Picks how many days a chart covers. Null stands for all time. */
const PeriodChips = ({ value, onChange }) => {
  const { t } = useTranslation();
  const periods = [
    ...TREND_DAYS.map(count => ({ value: count, label: t('health.days', { count }) })),
    { value: YEAR_DAYS, label: t('health.year') },
    { value: null, label: t('health.allTime') },
  ];

  return <Chips label={t('health.period')} options={periods} value={value} onChange={onChange} />;
};

export default PeriodChips;
