import { seesFigures } from '@ambervial/domain/overviewTasks';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchFilter, Column, Panes, QueryView, Screen } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';
import Checklist from '../admin/components/Checklist';
import BranchesToday from './components/BranchesToday';
import KeyFigures from './components/KeyFigures';
import RecentDays from './components/RecentDays';
import TaskList from './components/TaskList';
import { useLiveOverview } from './useLiveOverview';

const Day = memo(({ date, tasks, figures, checklist }) => {
  if (checklist) {
    return (
      <Column gap={6}>
        <Checklist checklist={checklist} />
        {tasks.length > 0 && <TaskList tasks={tasks} />}
      </Column>
    );
  }
  if (!figures) {
    return <TaskList tasks={tasks} />;
  }
  return (
    <Column gap={4}>
      <KeyFigures figures={figures} />
      <Panes weights={[3, 2]} gap={4}>
        <TaskList tasks={tasks} />
        <Column gap={4}>
          <RecentDays days={figures.days} />
          <BranchesToday branches={figures.branches} today={date} />
        </Column>
      </Panes>
    </Column>
  );
});

const OverviewScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branches, membership } = useWorkspace();
  const [chosenId, chooseBranch] = useState();
  const branchId = branches.find(({ id }) => id === chosenId)?.id;
  const overview = useLiveOverview(branchId);

  return (
    <Screen
      narrow={!seesFigures(membership.role)}
      title={t('common.section.Overview')}
      subtitle={format.longDay(overview.data?.date ?? Date.now())}
      action={<BranchFilter value={branchId} onChange={chooseBranch} />}
    >
      <QueryView query={overview}>{day => <Day {...day} />}</QueryView>
    </Screen>
  );
};

export default OverviewScreen;
