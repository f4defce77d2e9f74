import PatientImportReviewScreen from './PatientImportReviewScreen';
import PatientImportScreen from './PatientImportScreen';
import PatientsScreen from './PatientsScreen';

export default {
  Patients: PatientsScreen,
  PatientImport: PatientImportScreen,
  PatientImportReview: PatientImportReviewScreen,
};
