import { needsViewing, outOfRange } from '@ambervial/domain/health/thresholds';
import { comesFirst } from '@ambervial/domain/health/urgency';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { viewedReadingEntry } from '../../../api/health';
import { queueRequest } from '../../../redux/queueActions';
import { describeTask } from '../programs/describeTask';
import { usePrograms } from '../programs/usePrograms';
import { TYPE_ICONS } from '../readings/typeIcons';
import { useReadings } from '../readings/useReadings';
import { useReadingWords } from '../readings/useReadingWords';

/** Today's cards for readings that are due, out of range, or so far out that they are `pressing`. */
export const useHealthCards = ({ onLog }) => {
  const words = useReadingWords();
  const { t, format } = words;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const readings = useReadings();
  const programs = usePrograms();

  const dueCard = result => ({
    key: `readingDue-${result.program}`,
    icon: TYPE_ICONS[result.task.type],
    tone: 'brand',
    ...describeTask(result, words),
    button: { label: t('programs.log'), onPress: () => onLog(result.task.type) },
  });

  const outOfRangeCard = reading => {
    const title = t(`health.card.${outOfRange(reading)}`, {
      name: t(`health.type.${reading.type}`),
    });
    const view = () => {
      navigation.navigate('Measurement', { type: reading.type });
      return dispatch(queueRequest(viewedReadingEntry(reading.id, title)));
    };
    return {
      key: `outOfRange-${reading.type}`,
      icon: TYPE_ICONS[reading.type],
      tone: comesFirst(reading) ? 'danger' : 'caution',
      title,
      subtitle: `${words.valueWithUnit(reading)} · ${format.recent(reading.takenAt)}`,
      button: { label: t('common.view'), onPress: view },
    };
  };

  const unseen = Object.values(readings.byType)
    .map(({ latest }) => latest)
    .filter(latest => latest && needsViewing(latest, readings.now));

  return {
    pressing: unseen.filter(comesFirst).map(outOfRangeCard),
    readingDue: programs.active.filter(result => result.task.isDue).map(dueCard),
    outOfRange: unseen.filter(reading => !comesFirst(reading)).map(outOfRangeCard),
    queries: [readings.query, programs.query],
  };
};
