import { useState } from 'react';
import { Button, Card, IconTile, ListRow } from '../../../../components';
import AddReadingDialog from '../../readings/components/AddReadingDialog';
import { TYPE_ICONS } from '../../readings/typeIcons';
import { useReadingWords } from '../../readings/useReadingWords';
import { describeTask } from '../describeTask';

const NextTask = ({ result }) => {
  const words = useReadingWords();
  const [isLogging, setLogging] = useState(false);
  const { type, isDue } = result.task;

  return (
    <Card padding={0} gap={0}>
      <ListRow
        {...describeTask(result, words)}
        leading={
          isDue ? <IconTile icon={TYPE_ICONS[type]} /> : <IconTile icon="check" tone="good" />
        }
        action={
          <Button
            kind={isDue ? 'primary' : 'secondary'}
            label={words.t('programs.log')}
            onPress={() => setLogging(true)}
          />
        }
      />
      {isLogging && <AddReadingDialog type={type} onClose={() => setLogging(false)} />}
    </Card>
  );
};

export default NextTask;
