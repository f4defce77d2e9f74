import { useTranslation } from 'react-i18next';
import { Banner, Card, Stat, Text, Tiles } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ImportProgress from './ImportProgress';

const COUNTS = ['created', 'updated', 'unchanged', 'lotsAdded', 'refused'];
const UNDO_COUNTS = ['withdrawn', 'restored', 'lotsTakenOut', 'kept'];

const verdictOf = ({ status, message, refused, noted, kept }, t) => {
  if (status === 'undone') {
    return {
      tone: kept > 0 ? 'caution' : 'good',
      title: kept > 0 ? t('imports.undoneBut', { count: kept }) : t('imports.undone'),
      message: t('imports.undoneHint'),
    };
  }
  if (status === 'failed') {
    return { tone: 'danger', title: t('imports.failed'), message };
  }
  if (status === 'planned') {
    return { title: t('imports.planned'), message: t('imports.plannedHint') };
  }
  if (refused > 0) {
    return {
      tone: 'caution',
      title: t('imports.doneExcept', { count: refused }),
      message: t('imports.fixAndRepeat'),
    };
  }
  return noted > 0
    ? { tone: 'caution', title: t('imports.doneWithNotes', { count: noted }) }
    : { tone: 'good', title: t('imports.done') };
};

const ImportSummary = ({ run }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branches } = useWorkspace();
  const branch = branches.length > 1 && branches.find(({ id }) => id === run.branchId);
  const isUndo = ['undoing', 'undone'].includes(run.status);

  return (
    <Card>
      {['queued', 'running', 'undoing'].includes(run.status) ? (
        <ImportProgress run={run} />
      ) : (
        <Banner {...verdictOf(run, t)} />
      )}
      {!isUndo && run.skippedSheets.length > 0 && (
        <Banner
          tone="caution"
          message={t('imports.skippedSheets', { sheets: run.skippedSheets.join(', ') })}
        />
      )}
      <Tiles>
        {(isUndo ? UNDO_COUNTS : COUNTS).map(count => (
          <Stat key={count} label={t(`imports.count.${count}`)} value={format.number(run[count])} />
        ))}
      </Tiles>
      {run.status === 'planned' && run.lotsAdded > 0 && branch && (
        <Text variant="secondary">{t('imports.stockGoesTo', { branch: branch.name })}</Text>
      )}
      {!isUndo && run.lotsKept > 0 && (
        <Text variant="secondary">{t('imports.lotsKept', { count: run.lotsKept })}</Text>
      )}
    </Card>
  );
};

export default ImportSummary;
