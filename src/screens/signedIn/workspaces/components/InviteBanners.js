import { useTranslation } from 'react-i18next';
import { useAcceptInviteMutation, useDeclineInviteMutation } from '../../../../api/account';
import { Banner, Button, ConfirmButton, Row } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { describeRole } from '../describeRole';
import { useOpenNewWorkspace } from '../useOpenNewWorkspace';

/** The open invites to the signed-in person's email. */
const InviteBanners = () => {
  const { t } = useTranslation();
  const { invites } = useWorkspace();
  const [accept] = useAcceptInviteMutation();
  const [decline] = useDeclineInviteMutation();
  const open = useOpenNewWorkspace();
  const join = async id => open((await accept(id).unwrap()).id);

  return invites.map(({ id, inviterName, tenantName, ...grant }) => (
    <Banner
      key={id}
      icon="email"
      title={t('workspaces.invite.title', { inviterName, tenantName })}
      message={describeRole(grant, t)}
      action={
        <Row wrap>
          <ConfirmButton
            kind="secondary"
            label={t('workspaces.invite.decline')}
            title={t('workspaces.invite.declineTitle')}
            message={t('workspaces.invite.declineMessage', { tenantName })}
            onConfirm={() => decline(id)}
          />
          <Button label={t('workspaces.invite.accept')} onPress={() => join(id)} />
        </Row>
      }
    />
  ));
};

export default InviteBanners;
