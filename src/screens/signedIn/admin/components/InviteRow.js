import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSendInviteMutation, useWithdrawInviteMutation } from '../../../../api/staff';
import { Badge, Button, Column, ConfirmButton, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useNewId } from '../../../../hooks/useNewId';
import { toast } from '../../../../utils/toast';
import { describeRole } from '../../workspaces/describeRole';

const InviteRow = ({ invite }) => {
  const { id, email, role, branchId, expired, mailRefused } = invite;
  const { t } = useTranslation();
  const format = useFormat();
  const nextId = useNewId();
  const [send] = useSendInviteMutation();
  const [withdraw] = useWithdrawInviteMutation();

  const sendAgain = async () => {
    await send({ id: nextId, email, role, branchId }).unwrap();
    toast(t('admin.invite.sent', { email }));
  };

  return (
    <Row wrap padding={4}>
      <Column gap={1} style={styles.words}>
        <Text bold>{email}</Text>
        <Row wrap gap={2}>
          <Text variant="secondary">{describeRole(invite, t)}</Text>
          {mailRefused ? (
            <Badge tone="danger" label={t('admin.invite.refused')} />
          ) : (
            <Badge
              tone={expired ? 'caution' : 'info'}
              label={t(expired ? 'admin.invite.expired' : 'admin.invite.until', {
                date: format.date(invite.expiresAt),
              })}
            />
          )}
        </Row>
      </Column>
      <Button kind="secondary" label={t('admin.invite.again')} onPress={sendAgain} />
      <ConfirmButton
        label={t('admin.invite.withdraw')}
        title={t('admin.invite.withdrawTitle')}
        message={t('admin.invite.withdrawMessage', { email })}
        onConfirm={() => withdraw(id)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  words: { flexGrow: 1, maxWidth: '100%', flexBasis: 260 },
});

export default InviteRow;
