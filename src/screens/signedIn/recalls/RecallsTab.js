import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { useRecallsInfiniteQuery } from '../../../api/recalls';
import {
  Badge,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  PagedList,
  SplitView,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';
import LiftDialog from './components/LiftDialog';
import RecallDetail from './components/RecallDetail';

const RecallsTab = ({ recallId, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useWorkspace();
  const recalls = useRecallsInfiniteQuery({ withFirst: true });
  const [lifting, setLifting] = useState();
  const open = itemsOf(recalls.data).find(recall => recall.id === recallId);
  const titleOf = recall =>
    t('recalls.name', { name: productLabel(recall), batchNo: recall.batchNo });
  const badgeOf = ({ liftedAt, read, notified }) =>
    liftedAt ? (
      <Badge label={t('recalls.lift.done')} />
    ) : (
      notified > 0 && (
        <Badge
          tone={read < notified ? 'caution' : 'good'}
          label={t('recalls.readBy', { read, notified })}
        />
      )
    );

  return (
    <SplitView
      detailWidth={480}
      detailTitle={open && titleOf(open)}
      detail={open && <RecallDetail recall={open} />}
      detailFooter={
        open &&
        !open.liftedAt &&
        can('write', 'quarantine') && (
          <Button
            grow
            kind="secondary"
            icon="undo"
            label={t('recalls.lift.open')}
            onPress={() => setLifting(open)}
          />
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
            icon="shield-check"
            title={t('recalls.empty')}
            message={t('recalls.emptyHint')}
          />
        }
        renderItem={recall => (
          <ListRow
            leading={
              <IconTile
                icon="alert-octagon"
                tone={recall.liftedAt ? 'muted' : 'danger'}
                size={44}
              />
            }
            title={titleOf(recall)}
            subtitle={`${format.recent(recall.at)} · ${recall.byName}`}
            trailing={badgeOf(recall)}
            selected={recall.id === recallId}
            onPress={() => onOpen({ recallId: recall.id })}
          />
        )}
      />
      {lifting && <LiftDialog recall={lifting} onClose={() => setLifting(undefined)} />}
    </SplitView>
  );
};

export default RecallsTab;
