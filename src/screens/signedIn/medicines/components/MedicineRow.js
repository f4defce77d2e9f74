import { isTakenAsNeeded, lastTakenAt } from '@ambervial/domain/medicines/asNeeded';
import { describeDates } from '@ambervial/domain/medicines/describe';
import { agendaOf } from '@ambervial/domain/medicines/doses';
import { isDiscardDue, isRefillDue } from '@ambervial/domain/medicines/refills';
import { isCurrent } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { stepOn } from '@ambervial/domain/regimens/steps';
import { dateIn } from '@ambervial/domain/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Text } from '../../../../components';
import MedicineTile from '../../../../components/regimens/MedicineTile';
import RegimenChips from '../../../../components/regimens/RegimenChips';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useDoseActions } from '../useDoseActions';
import LogNowButton from './LogNowButton';
import StockBadge from './StockBadge';

const MedicineRow = ({ medicine, now, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const actionsFor = useDoseActions();
  const name = productLabel(medicine);
  const today = dateIn(now, medicine.timeZone);
  const isAsNeeded = isTakenAsNeeded(medicine, now);
  const overdue = useMemo(
    () =>
      agendaOf([medicine], now, medicine.timeZone).unlogged.find(dose => dose.status === 'overdue'),
    [medicine, now],
  );

  const step = isCurrent(medicine, now) && medicine.startDate <= today && stepOn(medicine, today);
  const last = isAsNeeded && lastTakenAt(medicine);
  const notes = [
    medicine.dose,
    step
      ? t('medicines.steps.reached', { number: step.number, steps: medicine.steps.length })
      : describeDates(medicine, today, t, format),
    last &&
      t(dateIn(last, medicine.timeZone) === today ? 'medicines.lastAt' : 'medicines.lastOn', {
        date: format.dayMonth(last),
        time: format.time(last),
      }),
  ].filter(Boolean);

  const hasBadge = isAsNeeded
    ? isRefillDue(medicine, now) || isDiscardDue(medicine, now)
    : !overdue;
  const badge = hasBadge && <StockBadge medicine={medicine} now={now} />;

  return (
    <ListRow
      roomy
      leading={!isPhone && <MedicineTile unit={medicine.unit} color={medicine.color} />}
      title={<Text variant="heading">{name}</Text>}
      trailing={!isPhone && badge}
      action={
        isAsNeeded ? (
          <LogNowButton
            medicine={medicine}
            {...(isPhone && { label: t('medicines.log'), accessibleName: t('medicines.logDose') })}
          />
        ) : (
          overdue && <Button accessibilityHint={name} {...actionsFor(overdue).take} />
        )
      }
      {...row}
    >
      <RegimenChips regimen={medicine} date={today}>
        {notes.length > 0 && <Text>{notes.join(' · ')}</Text>}
        {overdue && (
          <Text tone="danger">
            {t('medicines.overdueSince', { time: format.time(overdue.scheduledAt) })}
          </Text>
        )}
        {isPhone && badge}
      </RegimenChips>
    </ListRow>
  );
};

export default MedicineRow;
