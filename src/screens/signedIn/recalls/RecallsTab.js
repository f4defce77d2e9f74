import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { useRecallsInfiniteQuery } from '../../../api/recalls';
import {
  Badge,
  Banner,
  EmptyState,
  IconTile,
  ListRow,
  PagedList,
  SplitView,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';
import LotTrace from './components/LotTrace';
import RecallCustomers from './components/RecallCustomers';

const RecallsTab = ({ recallId, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useWorkspace();
  const recalls = useRecallsInfiniteQuery();
  const open = itemsOf(recalls.data).find(recall => recall.id === recallId);
  const titleOf = recall =>
    t('recalls.name', { name: productLabel(recall), batchNo: recall.batchNo });

  return (
    <SplitView
      detailWidth={480}
      detailTitle={open && titleOf(open)}
      detail={
        open && (
          <>
            <Banner tone="caution" icon="report" message={open.reason} />
            <LotTrace productId={open.productId} batchNo={open.batchNo} />
            {can('write', 'quarantine') && open.notified > 0 && (
              <RecallCustomers recallId={open.id} />
            )}
          </>
        )
      }
      list={recalls}
      onOpen={({ id }) => onOpen({ recallId: recallId ?? id })}
      onClose={() => onOpen({ recallId: undefined })}
    >
      <PagedList
        query={recalls}
        empty={
          <EmptyState
            icon="verified-user"
            title={t('recalls.empty')}
            message={t('recalls.emptyHint')}
          />
        }
        renderItem={({ read, notified, ...recall }) => (
          <ListRow
            leading={<IconTile icon="report" tone="danger" size={44} />}
            title={titleOf(recall)}
            subtitle={`${format.recent(recall.at)} · ${recall.byName}`}
            trailing={
              notified > 0 && (
                <Badge
                  tone={read < notified ? 'caution' : 'good'}
                  label={t('recalls.readBy', { read, notified })}
                />
              )
            }
            selected={recall.id === recallId}
            onPress={() => onOpen({ recallId: recall.id })}
          />
        )}
      />
    </SplitView>
  );
};

export default RecallsTab;
