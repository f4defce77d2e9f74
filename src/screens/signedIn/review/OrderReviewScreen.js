import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useOrderQuery } from '../../../api/orders';
import { Column, EmptyState, QueryView, Screen, Scroll } from '../../../components';
import MessageButton from '../../../components/orders/MessageButton';
import PrescriptionViewer from '../../../components/orders/PrescriptionViewer';
import UnreadBanner from '../../../components/orders/UnreadBanner';
import Decisions from './components/Decisions';
import NextReviewButton from './components/NextReviewButton';

/** The prescription stays in view while the lines to decide scroll beside or under it. */
const OrderReviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const query = useOrderQuery(route.params.id);
  const order = query.currentData;
  const mustReadFirst = order?.status === 'in_review' && order.unread > 0;

  const frame = order && {
    title: order.customerName ?? t('orderQueue.unnamed'),
    subtitle:
      order.customerAge === null
        ? t('review.noAge')
        : t('review.age', { count: order.customerAge }),
    action: !mustReadFirst && <MessageButton order={order} />,
    footer: order.status !== 'in_review' && <NextReviewButton after={order} />,
  };

  return (
    <Screen fixed title={t('review.title')} {...frame}>
      <QueryView query={query}>
        {({ id, prescriptions }) => (
          <Column key={id} grow gap={4} style={width > height && styles.abreast}>
            <Column grow>
              {prescriptions.length > 0 ? (
                <PrescriptionViewer prescriptions={prescriptions} />
              ) : (
                <EmptyState icon="image-off" title={t('review.noImage')} />
              )}
            </Column>
            <Column grow>
              {mustReadFirst && <UnreadBanner order={order} />}
              <Scroll gap={3}>
                <Decisions order={order} />
              </Scroll>
            </Column>
          </Column>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  abreast: { flexDirection: 'row' },
});

export default OrderReviewScreen;
