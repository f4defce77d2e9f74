import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useInsurersInfiniteQuery } from '../../../../api/insurers';
import { EmptyState, IconButton, PagedTable, SplitView } from '../../../../components';
import BalanceStats from '../../balances/components/BalanceStats';
import { useBalanceColumns } from '../../balances/useBalanceColumns';
import InsurerActions from './InsurerActions';
import InsurerDetail from './InsurerDetail';
import InsurerDialog from './InsurerDialog';

/** What each insurer owes. It belongs in a `fixed` Screen. */
const InsurerList = () => {
  const { t } = useTranslation();
  const insurers = useInsurersInfiniteQuery({});
  const [openId, setOpenId] = useState();
  const [editing, setEditing] = useState();
  const insurer = itemsOf(insurers.data).find(({ id }) => id === openId);
  const totals = insurers.data?.pages[0].totals;
  const open = ({ id }) => setOpenId(id);
  const columns = useBalanceColumns({
    title: t('insurers.insurer'),
    render: ({ name }) => name,
    detail: ({ archived, phone }) => (archived ? t('insurers.archived') : phone),
  });

  return (
    <SplitView
      detailWidth={420}
      detailTitle={insurer?.name}
      detailAction={
        <IconButton icon="pencil" label={t('insurers.edit')} onPress={() => setEditing(insurer)} />
      }
      detail={insurer && <InsurerDetail insurer={insurer} />}
      detailFooter={insurer && <InsurerActions grow insurer={insurer} />}
      list={insurers}
      onOpen={open}
      onClose={() => setOpenId(undefined)}
    >
      <PagedTable
        query={insurers}
        columns={columns}
        summary={totals && <BalanceStats of={totals} padding={4} />}
        selectedId={openId}
        onPress={open}
        empty={
          <EmptyState
            icon="shield-plus"
            title={t('insurers.none')}
            message={t('insurers.noneHint')}
          />
        }
      />
      {editing && <InsurerDialog insurer={editing} onClose={() => setEditing(undefined)} />}
    </SplitView>
  );
};

export default InsurerList;
