import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import NotesDialog from './NotesDialog';

const PatientNotes = ({ patient }) => {
  const { t } = useTranslation();
  const writes = useWorkspace().can('write', 'patients');
  const [isEditing, setEditing] = useState(false);
  const button = patient.notes
    ? { label: t('common.edit'), accessibleName: t('patients.notes.edit') }
    : { label: t('patients.notes.add') };

  return (
    (writes || patient.notes) && (
      <Section
        gap={0}
        title={t('patients.notes.title')}
        action={writes && <Button kind="link" {...button} onPress={() => setEditing(true)} />}
      >
        {patient.notes && <Text selectable>{patient.notes}</Text>}
        {isEditing && <NotesDialog patient={patient} onClose={() => setEditing(false)} />}
      </Section>
    )
  );
};

export default PatientNotes;
