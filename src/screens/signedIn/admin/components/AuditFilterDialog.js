import { LIMITS } from '@ambervial/domain/limits';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useMembershipsInfiniteQuery } from '../../../../api/staff';
import { Button, DateInput, Dialog, Panes, SelectInput } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { describeRole } from '../../workspaces/describeRole';

const AuditFilterDialog = ({ filters, onChange, onClose }) => {
  const { t } = useTranslation();
  const { branches } = useWorkspace();
  const members = itemsOf(useMembershipsInfiniteQuery({ limit: LIMITS.pageSize }).data);

  const inputFor = name => ({
    clearable: true,
    label: t(`admin.log.${name}`),
    placeholder: t('admin.log.any'),
    value: filters[name],
    onChange: value => onChange({ ...filters, [name]: value }),
  });

  return (
    <Dialog
      title={t('admin.log.filter')}
      onClose={onClose}
      footer={
        <>
          <Button kind="secondary" label={t('admin.log.clear')} onPress={() => onChange({})} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <SelectInput
        {...inputFor('actorId')}
        options={members.map(member => ({
          value: member.id,
          label: member.staffName,
          hint: describeRole(member, t),
        }))}
      />
      {branches.length > 1 && (
        <SelectInput
          {...inputFor('branchId')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <Panes compact>
        <DateInput {...inputFor('from')} />
        <DateInput {...inputFor('to')} />
      </Panes>
    </Dialog>
  );
};

export default AuditFilterDialog;
