import { dateIn } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useDoseActions } from '../../medicines/useDoseActions';

/** Logs in one tap the doses that were due together with the first of `unlogged`, as a reminder's Take does. */
const TakeAllButton = ({ unlogged }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const actionsFor = useDoseActions();
  const [first] = unlogged;
  const round = unlogged.filter(dose => dose.scheduledAt === first.scheduledAt);
  const isToday = at => dateIn(at, format.timeZone) === dateIn(Date.now(), format.timeZone);

  return (
    round.length > 1 && (
      <Button
        kind="secondary"
        icon="check-all"
        label={t(`today.takeAll.${first.status}`, {
          context: isToday(first.scheduledAt) ? undefined : 'yesterday',
          doses: round.length,
          time: format.time(first.scheduledAt),
        })}
        onPress={actionsFor(...round).take.onPress}
      />
    )
  );
};

export default TakeAllButton;
