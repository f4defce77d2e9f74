import { describeCourse, describeUse } from '@ambervial/domain/medicines/describe';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import Text from '../display/Text';
import Column from '../layout/Column';

/** The medicines that a person shares, each with how they use it. */
const MedicineUses = ({ medicines }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return (
    <>
      {medicines.map((medicine, index) => (
        <Column key={index} accessible gap={0.5}>
          <Text>{productLabel(medicine)}</Text>
          <Text variant="secondary">
            {[describeUse(medicine, t, format), describeCourse(medicine, today, t, format)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
      ))}
      {medicines.length === 0 && <Text tone="muted">{t('review.snapshot.none')}</Text>}
    </>
  );
};

export default MedicineUses;
