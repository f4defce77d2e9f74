import { membershipChangesSchema } from '@ambervial/domain/schemas/admin';
import { useChangeMembershipMutation } from '../../../../api/staff';
import { FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import RoleFields from './RoleFields';

const RoleDialog = ({ member: { id, staffName, role, branchId }, onClose }) => {
  const [change] = useChangeMembershipMutation();
  const form = useSchemaForm({
    schema: membershipChangesSchema,
    defaultValues: { role, branchId },
    onSubmit: (values, { changes }) =>
      change({ ...changes, id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog form={form} title={staffName} onClose={onClose}>
      <RoleFields />
    </FormDialog>
  );
};

export default RoleDialog;
