import { isTakenAsNeeded } from '@ambervial/domain/medicines/asNeeded';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../../components';
import MedicineRow from '../../medicines/components/MedicineRow';

const AsNeededList = ({ medicines, now }) => {
  const { t } = useTranslation();
  const listed = medicines.filter(medicine => isTakenAsNeeded(medicine, now));

  return (
    listed.length > 0 && (
      <Section title={t('medicines.schedule.as_needed')}>
        <Card divided>
          {listed.map(medicine => (
            <MedicineRow key={medicine.id} medicine={medicine} now={now} />
          ))}
        </Card>
      </Section>
    )
  );
};

export default AsNeededList;
