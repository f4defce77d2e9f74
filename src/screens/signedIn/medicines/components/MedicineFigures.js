import { unitsInLastDay } from '@ambervial/domain/medicines/asNeeded';
import { plannedUnitsIn } from '@ambervial/domain/medicines/doses';
import { isCounted } from '@ambervial/domain/medicines/homeStock';
import { isRefillDue } from '@ambervial/domain/medicines/refills';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import { useTranslation } from 'react-i18next';
import { Row, Stat } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const MedicineFigures = ({ medicine, todaysDoses, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const amountOf = units => describeUnits(units, medicine.unit, t, format);
  const [label, units] =
    medicine.schedule === 'as_needed'
      ? [t('medicines.lastDayTotal'), unitsInLastDay(medicine, now)]
      : [t('common.section.Today'), plannedUnitsIn(todaysDoses)];

  return (
    <Row wrap align="stretch">
      <Stat label={label} value={units > 0 ? amountOf(units) : t('medicines.nothing')} />
      {isCounted(medicine) && (
        <Stat
          label={t('medicines.atHome')}
          value={amountOf(medicine.stockCount)}
          tone={isRefillDue(medicine, now) ? 'caution' : undefined}
        />
      )}
    </Row>
  );
};

export default MedicineFigures;
