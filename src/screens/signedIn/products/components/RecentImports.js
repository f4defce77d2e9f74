import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import {
  useRecentImportsInfiniteQuery,
  useUndoProductImportMutation,
} from '../../../../api/imports';
import {
  Badge,
  Button,
  Card,
  ListRow,
  Row,
  Section,
  UndoImportButton,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const TONES = {
  queued: 'info',
  running: 'info',
  planned: 'caution',
  done: 'good',
  failed: 'danger',
  undoing: 'info',
};

const badgeOf = ({ status, review, refused }, t) => {
  if (status === 'done' && refused > 0) {
    return { tone: 'caution', label: t('imports.refusedRows', { count: refused }) };
  }
  const isChecking = review === 'awaited' && status === 'running';
  return { tone: TONES[status], label: t(`imports.status.${isChecking ? 'checking' : status}`) };
};

const RecentImports = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { branches } = useWorkspace();
  const { data, hasNextPage, fetchNextPage } = useRecentImportsInfiniteQuery({ limit: 5 });
  const [undo] = useUndoProductImportMutation();
  const runs = itemsOf(data);

  // The branch tells a file's import into the wrong one from its import into the right one.
  const describeRun = ({ at, branchId }) =>
    [format.recent(at), branches.length > 1 && branches.find(({ id }) => id === branchId)?.name]
      .filter(Boolean)
      .join(' · ');
  const open = id => navigation.navigate('ImportResult', { id });
  const undoRun = async id => {
    await undo(id).unwrap();
    open(id);
  };

  return (
    runs.length > 0 && (
      <Section title={t('imports.recent')}>
        <Card divided>
          {runs.map(run => (
            <ListRow
              key={run.id}
              title={run.fileName}
              subtitle={describeRun(run)}
              action={
                run.canUndo && <UndoImportButton texts="imports" run={run} onUndo={undoRun} />
              }
              onPress={() => open(run.id)}
            >
              <Row>
                <Badge {...badgeOf(run, t)} />
              </Row>
            </ListRow>
          ))}
        </Card>
        {hasNextPage && (
          <Button kind="link" label={t('imports.sheet.earlier')} onPress={() => fetchNextPage()} />
        )}
      </Section>
    )
  );
};

export default RecentImports;
