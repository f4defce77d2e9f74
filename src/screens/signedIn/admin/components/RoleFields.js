import { runsWholePharmacy } from '@ambervial/domain/admin/rules';
import { ROLES } from '@ambervial/domain/roles';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, Field, SelectInput } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const RoleFields = () => {
  const { t } = useTranslation();
  const { branches, membership } = useWorkspace();
  const role = useWatch({ name: 'role' });

  return (
    <>
      <Field
        as={ChoiceInput}
        name="role"
        label={t('admin.staff.role')}
        hint={t(`admin.roleHint.${role}`)}
        options={ROLES.map(value => ({ value, label: t(`terms.role.${value}`) }))}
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
