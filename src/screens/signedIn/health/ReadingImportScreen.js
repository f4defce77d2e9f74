import { useTranslation } from 'react-i18next';
import {
  usePreviewReadingsMutation,
  useReadingImportsInfiniteQuery,
  useUndoReadingImportMutation,
} from '../../../api/readingImports';
import { SheetImport } from '../../../components';

const TIPS = { app: 'cellphone', sheet: 'table', again: 'replay' };

const ReadingImportScreen = () => {
  const { t } = useTranslation();
  const [readPreview] = usePreviewReadingsMutation();
  const [undo] = useUndoReadingImportMutation();

  return (
    <SheetImport
      texts="health.import"
      tips={TIPS}
      reviewScreen="ReadingImportReview"
      readPreview={readPreview}
      runs={useReadingImportsInfiniteQuery({ limit: 5 })}
      describeRun={run => t('health.import.added', { count: run.saved })}
      onUndo={undo}
    />
  );
};

export default ReadingImportScreen;
