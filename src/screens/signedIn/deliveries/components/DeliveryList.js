import { deliveryLabel } from '@ambervial/domain/procurement/deliveryLabel';
import { useTranslation } from 'react-i18next';
import { useDeliveriesInfiniteQuery, useDeliveryQuery } from '../../../../api/deliveries';
import {
  Column,
  EmptyState,
  ListRow,
  PagedList,
  QueryView,
  SearchBar,
  SplitView,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSearch } from '../../../../hooks/useSearch';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import DeliveryActions from './DeliveryActions';
import DeliveryBadge from './DeliveryBadge';
import DeliveryDetail from './DeliveryDetail';

const DeliveryList = ({ openId, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, can } = useWorkspace();
  const [q, search] = useSearch();
  const deliveries = useDeliveriesInfiniteQuery({ branchId: branch.id, q, withFirst: true });
  const chosen = useDeliveryQuery(openId, { skip: !openId });
  const open = chosen.currentData;
  const isElsewhere = open && open.branchId !== branch.id;

  return (
    <SplitView
      detailWidth={520}
      detailTitle={open ? t('deliveries.numbered', { number: open.number }) : t('common.loading')}
      detail={
        openId &&
        !isElsewhere && (
          <QueryView query={chosen}>{delivery => <DeliveryDetail delivery={delivery} />}</QueryView>
        )
      }
      detailFooter={open && can('write', 'procurement') && <DeliveryActions delivery={open} />}
      list={deliveries}
      onOpen={({ id }) => onOpen(id)}
      onClose={() => onOpen(undefined)}
    >
      <SearchBar label={t('deliveries.search')} {...search} />
      <PagedList
        query={deliveries}
        empty={
          <EmptyState
            icon="truck-delivery"
            title={t(q ? 'common.noMatch' : 'deliveries.empty')}
            message={t('deliveries.emptyHint')}
          />
        }
        renderItem={delivery => (
          <ListRow
            title={delivery.supplierName}
            subtitle={`${deliveryLabel(delivery, t)} · ${format.date(delivery.invoiceDate)}`}
            trailing={
              <Column gap={1} align="flex-end">
                <Text bold>{format.money(delivery.total)}</Text>
                <DeliveryBadge delivery={delivery} />
              </Column>
            }
            selected={delivery.id === openId}
            onPress={() => onOpen(delivery.id)}
          />
        )}
      />
    </SplitView>
  );
};

export default DeliveryList;
