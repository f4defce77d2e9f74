import { dosesIn } from '@ambervial/domain/medicines/doses';
import { firstDoseFrom, isCurrent } from '@ambervial/domain/medicines/schedule';
import { dateIn, spanOfDates } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { DetailRow, Section } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import AsNeededButtons from './AsNeededButtons';
import DoseHistory from './DoseHistory';
import DoseList from './DoseList';
import HomeStock from './HomeStock';

const MedicineDetail = ({ medicine, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dateIn(now, format.timeZone);
  const span = spanOfDates(today, today, format.timeZone);
  const doses = dosesIn([medicine], span, now);
  const next = !doses.some(dose => dose.status === 'upcoming') && firstDoseFrom(medicine, span.end);

  return (
    <>
      {isCurrent(medicine, now) && (
        <>
          <HomeStock medicine={medicine} now={now} />
          <Section title={t(doses.length > 0 ? 'medicines.today' : 'medicines.noneToday')} gap={2}>
            {doses.length > 0 && <DoseList brief doses={doses} />}
            {medicine.schedule === 'as_needed' && <AsNeededButtons medicine={medicine} />}
            {next && (
              <DetailRow
                label={t('medicines.nextDose')}
                value={`${format.longDay(next)}, ${format.time(next)}`}
              />
            )}
            {medicine.endDate && (
              <DetailRow label={t('medicines.lastDay')} value={format.date(medicine.endDate)} />
            )}
          </Section>
        </>
      )}
      <DoseHistory medicineId={medicine.id} now={now} />
    </>
  );
};

export default MedicineDetail;
