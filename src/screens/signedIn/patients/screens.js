import PatientsScreen from './PatientsScreen';

export default { Patients: PatientsScreen };
