import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMembershipMutation } from '../../../../api/staff';
import { Banner, Button, ConfirmButton, DetailRow, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import InviteDialog from './InviteDialog';
import RoleDialog from './RoleDialog';

const StaffDetail = ({ member }) => {
  const { id, staffName: name, email, role, active, hasPin } = member;
  const { t } = useTranslation();
  const format = useFormat();
  const [change] = useChangeMembershipMutation();
  const [dialog, setDialog] = useState();
  const close = () => setDialog(undefined);

  return (
    <>
      <DetailRow label={t('auth.email')} value={email} />
      <DetailRow label={t('admin.staff.role')} value={t(`terms.role.${role}`)} />
      <DetailRow label={t('common.branch')} value={member.branchName ?? t('common.allBranches')} />
      <DetailRow label={t('admin.staff.joined')} value={format.date(member.createdAt)} />
      {active && (
        <>
          <DetailRow
            label={t('account.pin.label')}
            value={t(hasPin ? 'admin.staff.pinSet' : 'admin.staff.pinUnset')}
          />
          <Text variant="secondary">{t(`admin.roleHint.${role}`)}</Text>
          <Row wrap>
            <Button
              grow
              kind="secondary"
              label={t('admin.staff.changeRole')}
              onPress={() => setDialog('role')}
            />
            <Button
              grow
              kind="secondary"
              label={t('admin.staff.addRole')}
              onPress={() => setDialog('invite')}
            />
          </Row>
          <ConfirmButton
            label={t('admin.staff.deactivate')}
            title={t('admin.staff.deactivateTitle', { name })}
            message={t('admin.staff.deactivateMessage')}
            onConfirm={() => change({ id, active: false })}
          />
        </>
      )}
      {!email && <Banner message={t('admin.accountGone', { name })} />}
      {!active && Boolean(email) && (
        <Button
          kind="secondary"
          label={t('admin.staff.reactivate')}
          onPress={() => change({ id, active: true })}
        />
      )}
      {dialog === 'role' && <RoleDialog member={member} onClose={close} />}
      {dialog === 'invite' && <InviteDialog email={email} onClose={close} />}
    </>
  );
};

export default StaffDetail;
