import { describeDirections } from '@ambervial/domain/prescriptions/describeDirections';
import { isActive } from '@ambervial/domain/prescriptions/draws';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** What the prescription that a line draws on says, and what is left of it. */
const ItemOnFile = ({ item }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { prescriber, issuedOn } = item.prescription;
  const { name, units, unitsLeft, lastSuppliedAt } = item;
  const lines = [
    describeDirections(item, t, format),
    t('repeats.review.allows', { units, unitsLeft }),
    lastSuppliedAt && t('repeats.lastSupplied', { date: format.date(lastSuppliedAt) }),
  ];

  return isActive(item) ? (
    <Banner
      icon="file-document"
      title={t('repeats.review.onFile', { prescriber, date: format.date(issuedOn) })}
      message={lines.filter(Boolean).join('\n')}
    />
  ) : (
    <Banner tone="danger" message={t(`prescriptions.refusal.${item.status}`, { name })} />
  );
};

export default ItemOnFile;
