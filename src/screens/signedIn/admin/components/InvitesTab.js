import { useTranslation } from 'react-i18next';
import { useInvitesInfiniteQuery } from '../../../../api/staff';
import { EmptyState, PagedList } from '../../../../components';
import InviteRow from './InviteRow';

const InvitesTab = () => {
  const { t } = useTranslation();

  return (
    <PagedList
      query={useInvitesInfiniteQuery()}
      empty={
        <EmptyState
          icon="email"
          title={t('admin.invite.empty')}
          message={t('admin.invite.emptyHint')}
        />
      }
      renderItem={invite => <InviteRow invite={invite} />}
    />
  );
};

export default InvitesTab;
