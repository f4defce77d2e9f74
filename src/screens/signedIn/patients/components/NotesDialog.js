import { patientNotesSchema } from '@ambervial/domain/schemas/patients';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePatientMutation } from '../../../../api/patients';
import { Banner, Field, FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const NotesDialog = ({ patient: { id, version, notes }, onClose }) => {
  const { t } = useTranslation();
  const [change] = useChangePatientMutation();
  const [seen] = useState(notes);
  const form = useSchemaForm({
    schema: patientNotesSchema,
    defaultValues: { notes },
    onSubmit: (values, { changes }) =>
      change({ ...changes, id, version })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog form={form} title={t('patients.notes.edit')} onClose={onClose}>
      {notes !== seen && !form.isBusy && (
        <Banner tone="caution" title={t('patients.notes.changed')} message={notes} />
      )}
      <Field
        autoFocus
        name="notes"
        kind="long"
        label={t('patients.notes.title')}
        hint={t('patients.notes.hint')}
      />
    </FormDialog>
  );
};

export default NotesDialog;
