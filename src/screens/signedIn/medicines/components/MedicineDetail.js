import { dosesIn } from '@ambervial/domain/medicines/doses';
import { firstDoseFrom, isCurrent } from '@ambervial/domain/medicines/schedule';
import { hasSteps } from '@ambervial/domain/regimens/amounts';
import { endsWithSteps } from '@ambervial/domain/regimens/steps';
import { dateIn, spanOfDates } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { Column, DetailRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import AsNeededButtons from './AsNeededButtons';
import CourseSteps from './CourseSteps';
import DoseHistory from './DoseHistory';
import DoseList from './DoseList';
import HomeStock from './HomeStock';
import MedicineFigures from './MedicineFigures';
import MonthSoFar from './MonthSoFar';

const MedicineDetail = ({ medicine, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dateIn(now, format.timeZone);
  const span = spanOfDates(today, today, format.timeZone);
  const doses = dosesIn([medicine], span, now);
  const next = !doses.some(dose => dose.status === 'upcoming') && firstDoseFrom(medicine, span.end);

  return isCurrent(medicine, now) ? (
    <>
      <MedicineFigures medicine={medicine} todaysDoses={doses} now={now} />
      {hasSteps(medicine) && <CourseSteps medicine={medicine} today={today} />}
      {medicine.labelPharmacy && (
        <Text variant="secondary">
          {t('medicines.fromLabel', {
            pharmacy: medicine.labelPharmacy,
            date: format.date(medicine.labelConfirmedAt),
          })}
        </Text>
      )}
      <Column gap={2}>
        {doses.length > 0 && <DoseList brief doses={doses} />}
        {medicine.schedule === 'as_needed' && <AsNeededButtons medicine={medicine} />}
        {next && (
          <DetailRow
            label={t('medicines.nextDose')}
            value={`${format.longDay(next)}, ${format.time(next)}`}
          />
        )}
        {medicine.endDate && !endsWithSteps(medicine) && (
          <DetailRow label={t('medicines.lastDay')} value={format.date(medicine.endDate)} />
        )}
      </Column>
      <HomeStock medicine={medicine} now={now} />
      <MonthSoFar medicine={medicine} today={today} now={now} />
    </>
  ) : (
    <DoseHistory medicineId={medicine.id} now={now} />
  );
};

export default MedicineDetail;
