import { PATIENT_FIELDS } from '@ambervial/domain/schemas/patientImports';
import { useTranslation } from 'react-i18next';
import { useImportPatientsMutation, usePreviewPatientsMutation } from '../../../api/patientImports';
import { SheetReview } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { toast } from '../../../utils/toast';
import ImportExamples from './components/ImportExamples';

const PatientImportReviewScreen = () => {
  const { t } = useTranslation();
  const [importPatients] = useImportPatientsMutation();

  const save = async sheet => {
    const { added, completed } = await importPatients(sheet).unwrap();
    toast(t('patients.import.done', { count: added + completed }));
  };

  return (
    <SheetReview
      texts="patients.import"
      questionTexts="patients.file.ask"
      fields={useOptions('patients.column', PATIENT_FIELDS)}
      changes={['added', 'completed']}
      previewing={usePreviewPatientsMutation()}
      Examples={ImportExamples}
      onImport={save}
    />
  );
};

export default PatientImportReviewScreen;
