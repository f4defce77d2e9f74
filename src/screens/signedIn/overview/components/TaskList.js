import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { rowsOf } from '../tasks';
import TaskRow from './TaskRow';

const TaskList = ({ tasks }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();

  return (
    <Section title={t('overview.attention')}>
      <Card divided>
        {rowsOf(tasks, can).map((task, index) => (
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
