import { creditLimitSchema } from '@ambervial/domain/schemas/credit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePatientMutation } from '../../../../api/patients';
import { Field, FigureRow, FormDialog, MoneyInput, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const CreditLimitDialog = ({ patient: { id, fullName, creditLimit }, onClose }) => {
  const { t } = useTranslation();
  const [change] = useChangePatientMutation();
  const form = useSchemaForm({
    schema: creditLimitSchema,
    defaultValues: { creditLimit: creditLimit ?? '' },
    onSubmit: (values, { changes }) =>
      change({ ...changes, id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog form={form} title={t('credit.limit.title')} onClose={onClose}>
      <Text>{t('credit.limit.message', { name: fullName })}</Text>
      <Field
        autoFocus
        submits
        as={MoneyInput}
        name="creditLimit"
        label={t('credit.limit.label')}
        hint={t('credit.limit.hint')}
      />
    </FormDialog>
  );
};

const CreditLimitRow = ({ patient }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const writes = useWorkspace().can('write', 'credit');
  const [isEditing, setEditing] = useState(false);

  return (
    <>
      <FigureRow
        title={t('credit.limit.title')}
        figure={patient.creditLimit ? format.money(patient.creditLimit) : t('credit.limit.none')}
        {...(writes && { icon: 'chevron-right', onPress: () => setEditing(true) })}
      />
      {isEditing && <CreditLimitDialog patient={patient} onClose={() => setEditing(false)} />}
    </>
  );
};

export default CreditLimitRow;
