import { mayApprove } from '@ambervial/domain/sales/approvals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useMembershipsInfiniteQuery } from '../../../../api/staff';
import {
  Badge,
  EmptyState,
  ListRow,
  PagedList,
  SearchBar,
  SplitView,
} from '../../../../components';
import { useSearch } from '../../../../hooks/useSearch';
import { describeRole } from '../../workspaces/describeRole';
import StaffDetail from './StaffDetail';

const StaffTab = () => {
  const { t } = useTranslation();
  const [q, search] = useSearch();
  const members = useMembershipsInfiniteQuery({ q });
  const [openId, setOpenId] = useState();
  const open = itemsOf(members.data).find(({ id }) => id === openId);

  return (
    <SplitView
      detailTitle={open?.staffName}
      detail={open && <StaffDetail key={open.id} member={open} />}
      list={members}
      onOpen={({ id }) => setOpenId(id)}
      onClose={() => setOpenId(undefined)}
    >
      <SearchBar label={t('admin.staff.search')} {...search} />
      <PagedList
        query={members}
        empty={<EmptyState icon="magnify-close" title={t('common.noMatch')} />}
        renderItem={member => (
          <ListRow
            title={member.staffName}
            subtitle={describeRole(member, t)}
            trailing={
              member.active ? (
                !member.hasPin &&
                mayApprove(member.role, 'refund') && (
                  <Badge tone="caution" label={t('admin.staff.noPin')} />
                )
              ) : (
                <Badge label={t('admin.staff.deactivated')} />
              )
            }
            selected={member.id === openId}
            onPress={() => setOpenId(member.id)}
          />
        )}
      />
    </SplitView>
  );
};

export default StaffTab;
