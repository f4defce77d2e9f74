import { useTranslation } from 'react-i18next';
import { usePatientAccountQuery, usePatientAccountsInfiniteQuery } from '../../../../api/credit';
import { EmptyState, PagedTable, QueryView, SearchBar, SplitView } from '../../../../components';
import { useOpenRow } from '../../../../hooks/useOpenRow';
import { useSearch } from '../../../../hooks/useSearch';
import BalanceStats from '../../balances/components/BalanceStats';
import { useBalanceColumns } from '../../balances/useBalanceColumns';
import { holderOf } from '../holderOf';
import AccountDetail from './AccountDetail';
import TakePaymentButton from './TakePaymentButton';

/** Who owes what, at one `branchId` or at any. An open account always shows the whole of its debt. */
const AccountList = ({ branchId }) => {
  const { t } = useTranslation();
  const [q, search] = useSearch();
  const accounts = usePatientAccountsInfiniteQuery({ q, branchId, withFirst: true });
  const totals = accounts.data?.pages[0].totals;
  const [open, setOpen] = useOpenRow({ q, branchId });
  const opened = usePatientAccountQuery(open?.id, { skip: !open });
  const account = opened.currentData;
  const columns = useBalanceColumns({
    title: t('credit.patient'),
    render: holder => holderOf(holder, t),
    detail: ({ isErased, fullName, phone }) => (isErased && fullName ? t('credit.erased') : phone),
  });

  return (
    <SplitView
      detailWidth={420}
      detailTitle={open && holderOf(account ?? open, t)}
      detail={
        open && (
          <QueryView query={opened}>
            {() => <AccountDetail key={account.id} account={account} />}
          </QueryView>
        )
      }
      detailFooter={account && <TakePaymentButton grow account={account} />}
      list={accounts}
      onOpen={setOpen}
      onClose={() => setOpen(undefined)}
    >
      <SearchBar label={t('credit.search')} {...search} />
      <PagedTable
        query={accounts}
        columns={columns}
        summary={totals && <BalanceStats of={totals} padding={4} />}
        selectedId={open?.id}
        onPress={setOpen}
        empty={
          <EmptyState
            icon="notebook-outline"
            title={t(q ? 'common.noMatch' : 'credit.nobodyOwes')}
            message={t(q ? 'credit.noMatchHint' : 'credit.nobodyOwesHint')}
          />
        }
      />
    </SplitView>
  );
};

export default AccountList;
