import { useTranslation } from 'react-i18next';
import {
  usePatientImportsInfiniteQuery,
  usePreviewPatientsMutation,
  useUndoPatientImportMutation,
} from '../../../api/patientImports';
import { SheetImport } from '../../../components';
import { toast } from '../../../utils/toast';

const TIPS = { columns: 'table', allergies: 'alert-octagon', again: 'replay' };

const PatientImportScreen = () => {
  const { t } = useTranslation();
  const [readPreview] = usePreviewPatientsMutation();
  const [undo] = useUndoPatientImportMutation();

  const describeRun = run =>
    ['added', 'completed']
      .filter(count => run[count] > 0)
      .map(count => t(`patients.import.${count}`, { count: run[count] }))
      .join(' · ');
  const undoRun = async id => {
    const { kept } = await undo(id).unwrap();
    toast(kept > 0 ? t('patients.import.undoneBut', { count: kept }) : t('patients.import.undone'));
  };

  return (
    <SheetImport
      texts="patients.import"
      tips={TIPS}
      reviewScreen="PatientImportReview"
      readPreview={readPreview}
      runs={usePatientImportsInfiniteQuery({ limit: 5 })}
      describeRun={describeRun}
      onUndo={undoRun}
    />
  );
};

export default PatientImportScreen;
