import { OPEN_STATUSES } from '@ambervial/domain/procurement/purchaseOrders';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { usePurchaseOrdersInfiniteQuery } from '../../../../api/purchaseOrders';
import { DetailRow, Divider, PagedList, Section, Text } from '../../../../components';
import PurchaseOrderRow from '../../../../components/purchaseOrders/PurchaseOrderRow';
import { useOpenSection } from '../../../../hooks/useOpenSection';
import { branchChosen } from '../../../../redux/slices/workspaceSlice';

const SupplierDetail = ({ supplier }) => {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const dispatch = useDispatch();

  const open = ({ id, branchId, status }) => {
    dispatch(branchChosen(branchId));
    openSection('Procurement', {
      tab: OPEN_STATUSES.includes(status) ? 'open' : 'closed',
      openId: id,
    });
  };

  return (
    <>
      <DetailRow label={t('suppliers.contact')} value={supplier.contact} />
      <DetailRow label={t('suppliers.terms')} value={supplier.terms} />
      <Divider />
      <Section grow title={t('suppliers.history')}>
        <PagedList
          query={usePurchaseOrdersInfiniteQuery({ supplierId: supplier.id })}
          empty={<Text tone="muted">{t('suppliers.noOrders')}</Text>}
          renderItem={order => <PurchaseOrderRow order={order} onPress={() => open(order)} />}
        />
      </Section>
    </>
  );
};

export default SupplierDetail;
