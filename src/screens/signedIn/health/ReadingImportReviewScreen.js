import { READING_FIELDS } from '@ambervial/domain/schemas/readingImports';
import { useTranslation } from 'react-i18next';
import { useImportReadingsMutation, usePreviewReadingsMutation } from '../../../api/readingImports';
import { SheetReview } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { toast } from '../../../utils/toast';
import FileReadings from './components/FileReadings';

const ReadingImportReviewScreen = () => {
  const { t } = useTranslation();
  const [importReadings] = useImportReadingsMutation();

  const save = async sheet => {
    const { saved } = await importReadings(sheet).unwrap();
    toast(t('health.import.added', { count: saved }));
  };

  return (
    <SheetReview
      texts="health.import"
      questionTexts="health.file.ask"
      fields={useOptions('health.column', READING_FIELDS)}
      changes={['saved']}
      previewing={usePreviewReadingsMutation()}
      Examples={FileReadings}
      onImport={save}
    />
  );
};

export default ReadingImportReviewScreen;
