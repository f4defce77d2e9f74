import { profileChangesSchema } from '@ambervial/domain/schemas/account';
import { useUpdateProfileMutation } from '../../../../api/me';
import { FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';

/** Edits the named `fields` of the profile. */
const ProfileDialog = ({ fields, ...dialog }) => {
  const { profile } = useWorkspace();
  const [update] = useUpdateProfileMutation();
  const form = useSchemaForm({
    schema: profileChangesSchema,
    defaultValues: Object.fromEntries(fields.map(name => [name, profile[name] ?? ''])),
    onSubmit: (values, { changes }) => update(changes).unwrap().then(dialog.onClose),
  });

  return <FormDialog form={form} {...dialog} />;
};

export default ProfileDialog;
