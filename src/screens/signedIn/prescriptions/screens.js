import CorrectPrescriptionScreen from './CorrectPrescriptionScreen';

export default { CorrectPrescription: CorrectPrescriptionScreen };
