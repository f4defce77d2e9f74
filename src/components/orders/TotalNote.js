import { describeAddedTax, describeCashTotal } from '@ambervial/domain/sales/describeTotals';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Text from '../display/Text';

/** The tax that was added to a total, and what cash rounds it to. Most totals have neither. */
const TotalNote = ({ totals, ...text }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const notes = [describeAddedTax, describeCashTotal].flatMap(
    describe => describe(totals, { t, format }) ?? [],
  );

  return (
    notes.length > 0 && (
      <Text variant="secondary" {...text}>
        {notes.join(' · ')}
      </Text>
    )
  );
};

export default TotalNote;
