import { inviteCodeSchema } from '@ambervial/domain/schemas/admin';
import { useTranslation } from 'react-i18next';
import { useAcceptInviteCodeMutation } from '../../../../api/account';
import { Field, FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useOpenNewWorkspace } from '../useOpenNewWorkspace';

const InviteCodeDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const { email } = useWorkspace().profile;
  const [accept] = useAcceptInviteCodeMutation();
  const open = useOpenNewWorkspace();
  const form = useSchemaForm({
    schema: inviteCodeSchema,
    defaultValues: { code: '' },
    onSubmit: async values => open((await accept(values).unwrap()).id),
  });

  return (
    <FormDialog
      form={form}
      title={t('workspaces.code.title')}
      submitLabel={t('workspaces.code.join')}
      onClose={onClose}
    >
      <Text>{t('workspaces.code.message', { email })}</Text>
      <Field
        submits
        name="code"
        kind="code"
        autoCapitalize="characters"
        label={t('workspaces.code.label')}
      />
    </FormDialog>
  );
};

export default InviteCodeDialog;
