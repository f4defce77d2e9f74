import PatientAccountScreen from './PatientAccountScreen';
import PatientAccountsScreen from './PatientAccountsScreen';

export default { PatientAccounts: PatientAccountsScreen, PatientAccount: PatientAccountScreen };
