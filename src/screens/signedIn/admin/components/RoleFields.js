import { runsWholePharmacy } from '@ambervial/domain/admin/rules';
import { ROLES } from '@ambervial/domain/roles';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, Field, SelectInput } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const RoleFields = () => {
  const { t } = useTranslation();
  const { branches, membership } = useWorkspace();
  const roles = useOptions('terms.role', ROLES);
  const role = useWatch({ name: 'role' });

  return (
    <>
      <Field
        as={ChoiceInput}
        name="role"
        label={t('admin.staff.role')}
        hint={t(`admin.roleHint.${role}`)}
        options={roles}
      />
      <Field
        as={SelectInput}
        name="branchId"
        label={t('common.branch')}
        options={[
          ...branches.map(({ id, name }) => ({ value: id, label: name })),
          ...(runsWholePharmacy(membership)
            ? [{ value: null, label: t('common.allBranches') }]
            : []),
        ]}
      />
    </>
  );
};

export default RoleFields;
