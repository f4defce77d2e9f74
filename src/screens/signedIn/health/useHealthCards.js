import { needsViewing, outOfRange } from '@ambervial/domain/health/thresholds';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { viewedReadingEntry } from '../../../api/health';
import { queueRequest } from '../../../redux/queueActions';
import { describeTask } from '../programs/describeTask';
import { usePrograms } from '../programs/usePrograms';
import { TYPE_ICONS } from './typeIcons';
import { useReadings } from './useReadings';
import { useReadingWords } from './useReadingWords';

/** Today's cards for readings that are due and readings that are out of range. */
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
      tone: 'caution',
      title,
      subtitle: `${words.valueWithUnit(reading)} · ${format.recent(reading.takenAt)}`,
      button: { label: t('common.view'), onPress: view },
    };
  };

  return {
    readingDue: programs.active.filter(result => result.task.isDue).map(dueCard),
    outOfRange: Object.values(readings.byType)
      .filter(({ latest }) => latest && needsViewing(latest, readings.now))
      .map(({ latest }) => outOfRangeCard(latest)),
    queries: [readings.query, programs.query],
  };
};
