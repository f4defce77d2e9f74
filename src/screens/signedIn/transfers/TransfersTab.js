import { useTranslation } from 'react-i18next';
import { useTransferQuery, useTransfersInfiniteQuery } from '../../../api/transfers';
import {
  Badge,
  EmptyState,
  IconTile,
  ListRow,
  PagedList,
  QueryView,
  SplitView,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';
import TransferActions from './components/TransferActions';
import TransferDetail from './components/TransferDetail';

const TONES = { sent: 'info', received: 'good', short: 'caution', cancelled: 'muted' };

const TransfersTab = ({ transferId, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, can } = useWorkspace();
  const transfers = useTransfersInfiniteQuery({ branchId: branch.id, withFirst: true });
  const detail = useTransferQuery(transferId, { skip: !transferId });
  const open = detail.currentData;
  const isElsewhere = open && ![open.fromBranchId, open.toBranchId].includes(branch.id);

  const renderTransfer = ({ id, number, toBranchId, fromName, toName, sentAt, ...transfer }) => {
    const isIncoming = toBranchId === branch.id;
    const status = transfer.missingQty + transfer.missingLooseQty > 0 ? 'short' : transfer.status;
    return (
      <ListRow
        leading={
          <IconTile
            icon={isIncoming ? 'arrow-bottom-left' : 'arrow-top-right'}
            size={44}
            tone={status === 'sent' ? 'info' : 'muted'}
          />
        }
        title={t(isIncoming ? 'inventory.transfer.from' : 'inventory.transfer.to', {
          fromName,
          toName,
        })}
        subtitle={`${t('inventory.transfer.name', { number })} · ${format.recent(sentAt)}`}
        trailing={<Badge tone={TONES[status]} label={t(`inventory.transfer.status.${status}`)} />}
        selected={id === transferId}
        onPress={() => onOpen({ transferId: id })}
      />
    );
  };

  return (
    <SplitView
      detailTitle={
        open ? t('inventory.transfer.name', { number: open.number }) : t('inventory.tab.transfers')
      }
      detail={
        transferId &&
        !isElsewhere && (
          <QueryView quiet query={detail}>
            {() => <TransferDetail transfer={open} />}
          </QueryView>
        )
      }
      detailFooter={
        open?.status === 'sent' && can('write', 'inventory') && <TransferActions transfer={open} />
      }
      list={transfers}
      onOpen={({ id }) => onOpen({ transferId: id })}
      onClose={() => onOpen({ transferId: undefined })}
    >
      <PagedList
        query={transfers}
        empty={
          <EmptyState
            icon="truck"
            title={t('inventory.transfer.empty')}
            message={t('inventory.transfer.emptyHint')}
          />
        }
        renderItem={renderTransfer}
      />
    </SplitView>
  );
};

export default TransfersTab;
