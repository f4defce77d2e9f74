import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FigureRow } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import AllergyBanner from './AllergyBanner';
import MergeDialog from './MergeDialog';
import PatientDetails from './PatientDetails';
import PatientHistory from './PatientHistory';
import PatientNotes from './PatientNotes';
import PatientPicker from './PatientPicker';
import SimilarRecords from './SimilarRecords';

const PatientRecord = ({ patient }) => {
  const { t } = useTranslation();
  const writes = useWorkspace().can('write', 'patients');
  const [isPicking, setPicking] = useState(false);
  const [pair, setPair] = useState();
  const compare = other => setPair([patient.id, other.id]);

  return (
    <>
      <PatientDetails patient={patient} />
      <AllergyBanner patient={patient} />
      {writes && <SimilarRecords patient={patient} onCompare={compare} />}
      <PatientNotes patient={patient} />
      <PatientHistory patientId={patient.id} />
      <Column gap={0}>
        {writes && (
          <FigureRow
            title={t('patients.merge.open')}
            icon="chevron-right"
            onPress={() => setPicking(true)}
          />
        )}
      </Column>
      {isPicking && (
        <PatientPicker
          title={t('patients.merge.open')}
          otherThan={patient.id}
          onPick={compare}
          onClose={() => setPicking(false)}
        />
      )}
      {pair && <MergeDialog ids={pair} onClose={() => setPair(undefined)} />}
    </>
  );
};

export default PatientRecord;
