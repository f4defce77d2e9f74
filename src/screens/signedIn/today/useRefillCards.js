import {
  daysLeft,
  isDiscardDue,
  isSteady,
  needsRefillCard,
} from '@ambervial/domain/medicines/refills';
import { startsLater } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { unitsPerDay } from '@ambervial/domain/regimens/amounts';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import { addDays, dateIn } from '@ambervial/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

/** Today's cards for medicines that run low, and for open bottles and pens that must go. */
export const useRefillCards = ({ medicines, orderedProductIds, now, onOpened }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  const refillWords = medicine => {
    const { stockCount, unit, startDate, timeZone } = medicine;
    const name = productLabel(medicine);
    const stock = describeUnits(stockCount, unit, t, format);
    if (medicine.schedule === 'as_needed') {
      return {
        title: t(stockCount > 0 ? 'today.refill.low' : 'today.refill.out', { name }),
        subtitle: t('medicines.unitsLeft', { stock }),
      };
    }
    const days = Math.floor(daysLeft(medicine, now));
    const urgency = days > 0 ? 'today.refill.inDays' : 'today.refill.almostOut';
    const none = startsLater(medicine, now) ? 'today.refill.starts' : 'today.refill.out';
    return {
      title: t(stockCount > 0 ? urgency : none, {
        name,
        count: days,
        date: format.dayMonth(startDate),
      }),
      subtitle: t(isSteady(medicine, now) ? 'today.refill.leftDaily' : 'today.refill.left', {
        stock,
        daily: format.number(unitsPerDay(medicine), 3),
        date: format.longDay(addDays(dateIn(now, timeZone), days)),
      }),
    };
  };

  const discardWords = medicine => ({
    key: `discard ${medicine.id}`,
    icon: 'delete-clock',
    title: t(
      medicine.discardOn < dateIn(now, medicine.timeZone)
        ? 'today.discard.past'
        : 'today.discard.soon',
      { name: productLabel(medicine), date: format.dayMonth(medicine.discardOn) },
    ),
    otherButton: { label: t('medicines.discard.opened'), onPress: () => onOpened(medicine) },
  });

  const cardWith = wordsFor => medicine => {
    const { id, productId } = medicine;
    const card = { key: `refill ${id}`, icon: 'autorenew', ...wordsFor(medicine) };

    return orderedProductIds.includes(productId)
      ? {
          ...card,
          tone: 'info',
          subtitle: t('today.refill.ordered'),
          button: { label: t('common.view'), onPress: () => navigation.navigate('Orders') },
        }
      : {
          ...card,
          tone: 'caution',
          button: {
            label: t('medicines.refill'),
            onPress: () => navigation.navigate('Refill', { medicineId: id }),
          },
        };
  };

  return [
    ...medicines
      .filter(medicine => needsRefillCard(medicine, now))
      .sort((one, other) => daysLeft(one, now) - daysLeft(other, now))
      .map(cardWith(refillWords)),
    ...medicines.filter(medicine => isDiscardDue(medicine, now)).map(cardWith(discardWords)),
  ];
};
