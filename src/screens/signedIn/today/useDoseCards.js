import { describeDose } from '@ambervial/domain/medicines/describe';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { dateIn } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { looksOf } from '../../../components/regimens/medicineLooks';
import { useFormat } from '../../../hooks/useFormat';
import { useDoseActions } from '../medicines/useDoseActions';

/** Today's cards for doses that are due and not logged. */
export const useDoseCards = (unlogged, now) => {
  const { t } = useTranslation();
  const format = useFormat();
  const actionsFor = useDoseActions();

  return unlogged.map(dose => {
    const { take, skip } = actionsFor(dose);
    const isToday = dateIn(dose.scheduledAt, format.timeZone) === dateIn(now, format.timeZone);
    return {
      key: dose.key,
      ...looksOf(dose.medicine),
      title: t(`today.dose.${dose.status}`, { name: productLabel(dose) }),
      figure: describeDose(dose, t, format),
      subtitle: t(isToday ? 'today.dose.dueAt' : 'today.dose.dueYesterday', {
        time: format.time(dose.scheduledAt),
      }),
      button: take,
      otherButton: skip,
    };
  });
};
