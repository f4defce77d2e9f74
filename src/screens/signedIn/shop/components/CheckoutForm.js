import { isForSomeoneElse } from '@ambervial/domain/orders/recipient';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopProductsByIdQuery } from '../../../../api/shop';
import { Column, ConfirmDialog, Panes, Screen, Section } from '../../../../components';
import OrderStatusBadge from '../../../../components/orders/OrderStatusBadge';
import { useCart } from '../useCart';
import { useDraft } from '../useDraft';
import { usePrescriptionPages } from '../usePrescriptionPages';
import { useSubmission } from '../useSubmission';
import CartLines from './CartLines';
import FulfilmentCard from './FulfilmentCard';
import PrescriptionSection from './PrescriptionSection';
import RecipientCard from './RecipientCard';
import RematchButton from './RematchButton';
import RunningLow from './RunningLow';
import SubmitBar from './SubmitBar';

const CheckoutForm = ({ pharmacy, medicineId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cart = useCart(pharmacy);
  const draft = useDraft(pharmacy.id, cart);
  const prescription = usePrescriptionPages(draft);
  const submission = useSubmission(cart, draft, prescription);
  const [leaving, setLeaving] = useState();
  const products = cart.lines.map(line => line.product);

  // The cart takes today's prices and availability from this answer.
  useShopProductsByIdQuery({ branchId: pharmacy.id, ids: products.map(product => product.id) });
  usePreventRemove(prescription.hasFailed, ({ data }) => setLeaving(data.action));

  return (
    <Screen
      title={t('shop.checkout.title')}
      badge={draft.order && <OrderStatusBadge order={draft.order} />}
      footer={<SubmitBar {...{ pharmacy, cart, prescription, submission }} />}
    >
      <Panes>
        <Column gap={6}>
          <Section title={t('shop.cart.title')}>
            <CartLines cart={cart} />
            {medicineId && <RematchButton {...{ medicineId, pharmacy, cart }} />}
          </Section>
          <RecipientCard cart={cart} draft={draft} errors={submission.refusal?.fields} />
          {!isForSomeoneElse(cart) && <RunningLow pharmacy={pharmacy} cart={cart} />}
        </Column>
        <Column gap={6}>
          <PrescriptionSection cart={cart} prescription={prescription} />
          <FulfilmentCard
            pharmacy={pharmacy}
            cart={cart}
            addressError={submission.refusal?.fields?.deliveryNote}
          />
        </Column>
      </Panes>
      {leaving && (
        <ConfirmDialog
          title={t('shop.prescription.leaveTitle')}
          message={t('shop.prescription.leaveMessage')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
};

export default CheckoutForm;
