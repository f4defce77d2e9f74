import { isCurrent } from '@ambervial/domain/medicines/schedule';
import { itemsToRenew } from '@ambervial/domain/prescriptions/repeats';
import { dateIn } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { ANSWER_ONLY } from '../../../api/api';
import { useMyPrescriptionsQuery } from '../../../api/repeats';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenSection } from '../../../hooks/useOpenSection';

/** Today's cards for prescriptions whose last repeat is used, or that are about to end. */
export const useRenewalCards = (medicines, now) => {
  const { t } = useTranslation();
  const format = useFormat();
  const openSection = useOpenSection();
  const query = useMyPrescriptionsQuery(undefined, ANSWER_ONLY);

  const wasStopped = ({ productId }) => {
    const listed = medicines.filter(medicine => medicine.productId === productId);
    return listed.length > 0 && !listed.some(medicine => isCurrent(medicine, now));
  };
  const cardFor = ({ id, name, ending, prescription: { prescriber, validUntil } }) => {
    const values = { name, prescriber, date: format.dayMonth(validUntil) };
    return {
      key: `renew ${id}`,
      icon: 'file-clock',
      tone: 'caution',
      title: t(`repeats.renew.${ending}`, values),
      subtitle: t('repeats.renew.hint', values),
      button: {
        label: t('common.view'),
        onPress: () => openSection('Medicines', { tab: 'prescriptions' }),
      },
    };
  };
  const ending = itemsToRenew(query.data ?? [], dateIn(now, format.timeZone), now);

  return { cards: ending.filter(item => !wasStopped(item)).map(cardFor), queries: [query] };
};
