import { describeResult } from '@ambervial/domain/programs/describeResult';
import { useState } from 'react';
import { useChangeEnrollmentMutation } from '../../../../api/health';
import { Button, Card, ConfirmButton, Row, Section, Text } from '../../../../components';
import { useReadingWords } from '../../readings/useReadingWords';
import TargetsDialog from './TargetsDialog';

const EnrollmentCard = ({ result, onLeft }) => {
  const words = useReadingWords();
  const { t, format } = words;
  const [change] = useChangeEnrollmentMutation();
  const [isEditing, setEditing] = useState(false);
  const { id, startedAt } = result.enrollment;

  return (
    <Section title={t('programs.target')}>
      <Card>
        <Text bold>{describeResult(result, words).target}</Text>
        <Text variant="secondary">{t('programs.joinedOn', { date: format.date(startedAt) })}</Text>
        <Row wrap>
          {Object.keys(result.targets).length > 0 && (
            <Button
              grow
              kind="secondary"
              label={t('programs.changeTarget')}
              onPress={() => setEditing(true)}
            />
          )}
          <ConfirmButton
            grow
            label={t('programs.leave')}
            title={t('programs.leaveTitle')}
            message={t('programs.leaveMessage')}
            onConfirm={() =>
              change({ id, status: 'left' })
                .unwrap()
                .then(() => onLeft())
            }
          />
        </Row>
      </Card>
      {isEditing && <TargetsDialog result={result} onClose={() => setEditing(false)} />}
    </Section>
  );
};

export default EnrollmentCard;
