import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';

/** Names every row and sheet of a file that did not become a row of the form. */
const FileOutcome = ({ file: { name, rows, leftOut, skippedSheets } }) => {
  const { t } = useTranslation();
  const notes = [
    ...leftOut.map(({ line, text, problem }) =>
      t('deliveries.file.leftOut', { line, text, reason: problem.message }),
    ),
    ...skippedSheets.map(sheet => t('deliveries.file.skippedSheet', { sheet })),
  ];

  return (
    <Banner
      title={t('deliveries.file.read', { name, count: rows.length })}
      message={notes.join('\n') || undefined}
    />
  );
};

export default FileOutcome;
