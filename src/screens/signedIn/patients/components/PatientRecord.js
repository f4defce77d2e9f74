import { useState } from 'react';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PatientPrescriptions from '../../prescriptions/components/PatientPrescriptions';
import DaysCovered from '../followUp/DaysCovered';
import PatientCalls from '../followUp/PatientCalls';
import AllergyBanner from './AllergyBanner';
import MergeDialog from './MergeDialog';
import PatientDetails from './PatientDetails';
import PatientHistory from './PatientHistory';
import PatientNotes from './PatientNotes';
import PatientReadings from './readings/PatientReadings';
import RecordActions from './RecordActions';
import SimilarRecords from './SimilarRecords';

/** `isQuiet` fills none of its buttons, for a screen whose next action is elsewhere. */
const PatientRecord = ({ patient, isQuiet }) => {
  const writes = useWorkspace().can('write', 'patients');
  const [pair, setPair] = useState();
  const compare = other => setPair([patient.id, other.id]);

  return (
    <>
      <PatientDetails patient={patient} />
      <AllergyBanner patient={patient} />
      {writes && <SimilarRecords patient={patient} onCompare={compare} />}
      <PatientNotes patient={patient} />
      <PatientCalls patientId={patient.id} />
      <PatientPrescriptions patientId={patient.id} isQuiet={isQuiet} />
      {writes && <PatientReadings patient={patient} />}
      <DaysCovered patientId={patient.id} />
      <PatientHistory patientId={patient.id} />
      <RecordActions patient={patient} onCompare={compare} />
      {pair && <MergeDialog ids={pair} onClose={() => setPair(undefined)} />}
    </>
  );
};

export default PatientRecord;
