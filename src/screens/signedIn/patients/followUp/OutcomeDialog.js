import { HIDDEN_DAYS, OUTCOMES, outcomeSchema } from '@ambervial/domain/schemas/followUps';
import { useTranslation } from 'react-i18next';
import { useRecordOutcomeMutation } from '../../../../api/followUps';
import { ChoiceInput, Field, FormDialog } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import { useUndoOutcome } from './useUndoOutcome';

const OutcomeDialog = ({ row, onClose }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [record] = useRecordOutcomeMutation();
  const undo = useUndoOutcome();
  const outcomes = useOptions('followUp.outcome', OUTCOMES);
  const form = useSchemaForm({
    schema: outcomeSchema,
    defaultValues: { hiddenDays: HIDDEN_DAYS[0] },
    onSubmit: async (values, { id }) => {
      const keys = row.details.map(({ key }) => key);
      await record({ ...values, id, keys, branchId: branch.id, patientId: row.patientId }).unwrap();
      onClose();
      toast(t('followUp.recorded'), {
        action: { label: t('common.undo'), onPress: () => undo(id) },
      });
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('followUp.outcomeTitle', { name: row.fullName })}
      onClose={onClose}
    >
      <Field
        name="outcome"
        as={ChoiceInput}
        label={t('followUp.outcomeQuestion')}
        options={outcomes}
      />
      <Field
        name="hiddenDays"
        as={ChoiceInput}
        label={t('followUp.hideFor')}
        hint={t('followUp.hideHint')}
        options={HIDDEN_DAYS.map(count => ({ value: count, label: t('health.days', { count }) }))}
      />
      <Field name="note" label={t('followUp.note')} hint={t('followUp.noteHint')} />
    </FormDialog>
  );
};

export default OutcomeDialog;
