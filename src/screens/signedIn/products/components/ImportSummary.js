import { useTranslation } from 'react-i18next';
import { Banner, Card, Row, Stat, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import ImportProgress from './ImportProgress';

const COUNTS = ['created', 'updated', 'unchanged', 'lotsAdded', 'refused'];

const ImportSummary = ({ run }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card>
      {['queued', 'running'].includes(run.status) && <ImportProgress run={run} />}
      {run.status === 'failed' && (
        <Banner tone="danger" title={t('imports.failed')} message={run.message} />
      )}
      {run.status === 'done' &&
        (run.refused > 0 ? (
          <Banner
            tone="caution"
            title={t('imports.doneExcept', { count: run.refused })}
            message={t('imports.fixAndRepeat')}
          />
        ) : (
          <Banner tone="good" title={t('imports.done')} />
        ))}
      <Row wrap align="stretch">
        {COUNTS.map(count => (
          <Stat key={count} label={t(`imports.count.${count}`)} value={format.number(run[count])} />
        ))}
      </Row>
      {run.lotsKept > 0 && (
        <Text variant="secondary">{t('imports.lotsKept', { count: run.lotsKept })}</Text>
      )}
    </Card>
  );
};

export default ImportSummary;
