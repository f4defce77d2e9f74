import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Section } from '../../../../components';
import TaskRow from './TaskRow';

const TaskList = ({ tasks }) => {
  const { t } = useTranslation();

  return (
    <Section title={t('overview.attention')}>
      <Card divided>
        {tasks.map((task, index) => (
          <TaskRow key={task.kind} task={task} isNext={index === 0} />
        ))}
        {tasks.length === 0 && (
          <EmptyState
            icon="check-circle"
            tone="good"
            title={t('overview.quiet')}
            message={t('overview.quietHint')}
          />
        )}
      </Card>
    </Section>
  );
};

export default TaskList;
