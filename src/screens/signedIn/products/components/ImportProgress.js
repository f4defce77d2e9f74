import { useTranslation } from 'react-i18next';
import { useProductImportQuery } from '../../../../api/imports';
import { DetailRow, ProgressBar, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const POLL_MS = 600;

const stepOf = ({ status, review, progress }) => {
  if (status === 'undoing') {
    return 'undoing';
  }
  return review !== 'awaited' && progress > 0 ? 'saving' : 'reading';
};

/** Follows an import or its Undo for as long as it is shown. */
const ImportProgress = ({ run }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isSaving = run.review !== 'awaited';
  const label = t(`imports.${stepOf(run)}`);
  useProductImportQuery(run.id, { pollingInterval: POLL_MS });

  return (
    <>
      <DetailRow bold label={label} value={format.percent(run.progress)} />
      <ProgressBar label={label} share={run.progress} />
      {isSaving && (
        <Text variant="secondary">{t('imports.carriesOn', { context: run.status })}</Text>
      )}
    </>
  );
};

export default ImportProgress;
