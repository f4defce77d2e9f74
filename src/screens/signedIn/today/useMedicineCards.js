import { describeDose, describeUnits } from '@ambervial/domain/medicines/describe';
import {
  daysLeft,
  isSteady,
  needsRefillCard,
  unitsPerDay,
} from '@ambervial/domain/medicines/refills';
import { startsLater } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { addDays, dateIn } from '@ambervial/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useDoseActions } from '../medicines/useDoseActions';

/** Today's cards for `unlogged` doses and for medicines that run low. */
export const useMedicineCards = ({ medicines, unlogged, orderedProductIds, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const actionsFor = useDoseActions();

  const doseCard = dose => {
    const { take, skip } = actionsFor(dose);
    const isToday = dateIn(dose.scheduledAt, format.timeZone) === dateIn(now, format.timeZone);
    return {
      key: dose.key,
      icon: dose.status === 'missed' ? 'history' : 'medication',
      tone: dose.status === 'missed' ? 'caution' : 'danger',
      title: t(`today.dose.${dose.status}`, { name: productLabel(dose) }),
      subtitle: t(isToday ? 'today.dose.dueAt' : 'today.dose.dueYesterday', {
        dose: describeDose(dose, t, format),
        time: format.time(dose.scheduledAt),
      }),
      button: take,
      otherButton: skip,
    };
  };

  const refillWords = medicine => {
    const { stockCount, unit, startDate, timeZone } = medicine;
    const days = Math.floor(daysLeft(medicine, now));
    const urgency = days > 0 ? 'today.refill.inDays' : 'today.refill.almostOut';
    const none = startsLater(medicine, now) ? 'today.refill.starts' : 'today.refill.out';
    return {
      title: t(stockCount > 0 ? urgency : none, {
        name: productLabel(medicine),
        count: days,
        date: format.dayMonth(startDate),
      }),
      subtitle: t(isSteady(medicine, now) ? 'today.refill.leftDaily' : 'today.refill.left', {
        stock: describeUnits(stockCount, unit, t, format),
        daily: format.number(unitsPerDay(medicine), 3),
        date: format.longDay(addDays(dateIn(now, timeZone), days)),
      }),
    };
  };

  const refillCard = medicine => {
    const { id, productId } = medicine;
    const card = { key: `refill ${id}`, icon: 'autorenew', ...refillWords(medicine) };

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

  return {
    doses: unlogged.map(doseCard),
    refills: medicines
      .filter(medicine => needsRefillCard(medicine, now))
      .sort((one, other) => daysLeft(one, now) - daysLeft(other, now))
      .map(refillCard),
  };
};
