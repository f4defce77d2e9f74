import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { BranchPicker, Button, EmptyState, IconTile, PagedList, Screen } from '../../../components';
import QueueRow from '../../../components/orders/QueueRow';
import WaitingBadge from '../../../components/orders/WaitingBadge';
import { useLayout } from '../../../hooks/useLayout';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useReviewQueue } from './useReviewQueue';

const ReviewScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { isPhone } = useLayout();
  const queue = useReviewQueue();
  const [oldest] = itemsOf(queue.currentData);
  const open = ({ id }) => navigation.navigate('OrderReview', { id });

  return (
    <Screen
      fixed
      title={t('review.title')}
      subtitle={t('review.oldestFirst')}
      badge={<BranchPicker />}
      action={
        oldest &&
        can('write', 'review') && (
          <Button icon="clipboard-check" label={t('review.start')} onPress={() => open(oldest)} />
        )
      }
    >
      <PagedList
        query={queue}
        empty={
          <EmptyState
            icon="clipboard-check"
            title={t('review.empty')}
            message={t('review.emptyHint')}
          />
        }
        renderItem={order => (
          <QueueRow
            order={order}
            leading={!isPhone && <IconTile icon="file-document" />}
            badge={<WaitingBadge since={order.submittedAt} />}
            onPress={() => open(order)}
          />
        )}
      />
    </Screen>
  );
};

export default ReviewScreen;
