import { datesOf } from '@ambervial/domain/time';
import { Column, DetailRow, ProgressBar } from '../../../../components';
import { useReadingWords } from '../../readings/useReadingWords';

const WorkoutWeek = ({ result: { minutes, targets, week, days }, compact }) => {
  const { t, format, number, unit } = useReadingWords();
  const minutesOn = date => days.find(day => day.date === date)?.sum1 ?? 0;

  return (
    <Column>
      <ProgressBar
        label={t('health.type.active_minutes')}
        share={minutes / targets.weeklyMinutes}
      />
      {!compact &&
        datesOf(week).map(date => (
          <DetailRow
            key={date}
            label={format.longDay(date)}
            value={`${number(minutesOn(date))} ${unit('active_minutes')}`}
          />
        ))}
    </Column>
  );
};

export default WorkoutWeek;
