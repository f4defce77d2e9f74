import { ALLERGY_ANSWERS, allergyFormSchema } from '@ambervial/domain/schemas/patients';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePatientMutation } from '../../../../api/patients';
import { ChoiceInput, Field, FormDialog } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const AllergyDialog = ({ patient, onClose }) => {
  const { t } = useTranslation();
  const answers = useOptions('patients.allergies.answer', ALLERGY_ANSWERS);
  const [change] = useChangePatientMutation();
  const [seenAllergies] = useState(patient.allergies);
  const form = useSchemaForm({
    schema: allergyFormSchema,
    defaultValues: {
      answer: seenAllergies?.length === 0 ? 'none' : 'some',
      allergies: (seenAllergies ?? []).map(allergy => `${allergy}\n`).join(''),
    },
    onSubmit: async ({ allergies }) => {
      await change({ id: patient.id, allergies, seenAllergies }).unwrap();
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t('patients.allergies.title')} onClose={onClose}>
      <Field as={ChoiceInput} name="answer" label={patient.fullName} options={answers} />
      {form.watch('answer') === 'some' && (
        <Field
          name="allergies"
          kind="long"
          autoCorrect={false}
          label={t('patients.allergies.list')}
          hint={t('patients.allergies.listHint')}
        />
      )}
    </FormDialog>
  );
};

export default AllergyDialog;
