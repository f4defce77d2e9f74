import { staffThreadSchema } from '@ambervial/domain/schemas/messaging';
import { useTranslation } from 'react-i18next';
import { useColleaguesQuery, useStartThreadMutation } from '../../../../api/threads';
import { ChoiceInput, Field, FormDialog, QueryView } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const NewThreadDialog = ({ onStarted, onClose }) => {
  const { t } = useTranslation();
  const colleagues = useColleaguesQuery();
  const [start] = useStartThreadMutation();
  const form = useSchemaForm({
    schema: staffThreadSchema,
    defaultValues: { members: [], subject: '' },
    onSubmit: async (values, { id }) => {
      onStarted(await start({ ...values, id }).unwrap());
      onClose();
    },
  });
  const toOption = colleague => ({
    value: colleague.id,
    label: `${colleague.name} · ${t(`terms.role.${colleague.roles[0]}`)}`,
  });

  return (
    <FormDialog
      form={form}
      title={t('messaging.start')}
      submitLabel={t('common.continue')}
      onClose={onClose}
    >
      <QueryView query={colleagues}>
        {({ items }) => (
          <Field
            multiple
            as={ChoiceInput}
            name="members"
            label={t('messaging.with')}
            hint={t(items.length > 0 ? 'messaging.adminsCanRead' : 'messaging.noColleagues')}
            options={items.map(toOption)}
          />
        )}
      </QueryView>
      <Field name="subject" label={t('messaging.subject')} hint={t('messaging.subjectHint')} />
    </FormDialog>
  );
};

export default NewThreadDialog;
