import { INVITE_DAYS } from '@ambervial/domain/admin/rules';
import { inviteSchema } from '@ambervial/domain/schemas/admin';
import { useTranslation } from 'react-i18next';
import { useSendInviteMutation } from '../../../../api/staff';
import { Field, FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import RoleFields from './RoleFields';

const InviteDialog = ({ email = '', onClose }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [send] = useSendInviteMutation();
  const form = useSchemaForm({
    schema: inviteSchema,
    defaultValues: { email, role: 'cashier', branchId: branch.id },
    onSubmit: async (values, { id }) => {
      await send({ ...values, id }).unwrap();
      onClose();
      toast(t('admin.invite.sent', { email: values.email }));
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('admin.invite.title')}
      submitLabel={t('admin.invite.send')}
      onClose={onClose}
    >
      <Field
        name="email"
        kind="email"
        autoComplete="off"
        label={t('auth.email')}
        hint={t('admin.invite.hint', { days: INVITE_DAYS })}
      />
      <RoleFields />
    </FormDialog>
  );
};

export default InviteDialog;
