import { useTranslation } from 'react-i18next';
import { Banner, Card, Row, Stat, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ImportProgress from './ImportProgress';

const COUNTS = ['created', 'updated', 'unchanged', 'lotsAdded', 'refused'];

const verdictOf = ({ status, message, refused, noted }, t) => {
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

  return (
    <Card>
      {['queued', 'running'].includes(run.status) ? (
        <ImportProgress run={run} />
      ) : (
        <Banner {...verdictOf(run, t)} />
      )}
      {run.skippedSheets.length > 0 && (
        <Banner
          tone="caution"
          message={t('imports.skippedSheets', { sheets: run.skippedSheets.join(', ') })}
        />
      )}
      <Row wrap align="stretch">
        {COUNTS.map(count => (
          <Stat key={count} label={t(`imports.count.${count}`)} value={format.number(run[count])} />
        ))}
      </Row>
      {run.status === 'planned' && run.lotsAdded > 0 && branch && (
        <Text variant="secondary">{t('imports.stockGoesTo', { branch: branch.name })}</Text>
      )}
      {run.lotsKept > 0 && (
        <Text variant="secondary">{t('imports.lotsKept', { count: run.lotsKept })}</Text>
      )}
    </Card>
  );
};

export default ImportSummary;
