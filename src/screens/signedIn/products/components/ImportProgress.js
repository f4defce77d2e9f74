import { useTranslation } from 'react-i18next';
import { useProductImportQuery } from '../../../../api/imports';
import { DetailRow, ProgressBar, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const POLL_MS = 600;

/** Follows an import for as long as it is shown. */
const ImportProgress = ({ run }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isSaving = run.review !== 'awaited';
  const label = t(isSaving && run.progress > 0 ? 'imports.saving' : 'imports.reading');
  useProductImportQuery(run.id, { pollingInterval: POLL_MS });

  return (
    <>
      <DetailRow bold label={label} value={format.percent(run.progress)} />
      <ProgressBar label={label} share={run.progress} />
      {isSaving && <Text variant="secondary">{t('imports.carriesOn')}</Text>}
    </>
  );
};

export default ImportProgress;
