import { paymentsOf } from '@ambervial/domain/sales/cart';
import { patientIdOf } from '@ambervial/domain/sales/cartCredit';
import { describeCashTotal, hasAddedTax } from '@ambervial/domain/sales/describeTotals';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Banner,
  Button,
  Chips,
  Column,
  DetailRow,
  Divider,
  Row,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { space } from '../../../../styles/theme';
import { useBill } from '../useBill';
import { useCartAccount } from '../useCartAccount';
import { methodOfCart, useMethodOptions } from '../useMethodOptions';
import { useOpenCart } from '../useOpenCart';
import { useTill } from '../useTill';
import CartCover from './CartCover';
import CartPatient from './CartPatient';
import PaymentRow from './PaymentRow';

const CartSummary = ({ isUnanswered, onDiscount, onChoosePatient, onChangeCover }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const account = useCartAccount();
  const methods = useMethodOptions(account);
  const { cart, totals } = useOpenCart();
  const method = methodOfCart(cart, account);
  const till = useTill();
  const payments = paymentsOf(cart);
  const hasDiscount = Number(totals.discount) > 0;
  const isPaidInPart = Boolean(useBill().insurerPayment) || payments.length > 0;
  const cashTotal = !isPaidInPart && describeCashTotal(totals, { t, format });
  const discountLabel = cart.discountPercent
    ? t('pos.discount.ofPercent', { percent: format.percent(cart.discountPercent / 100, 4) })
    : t('sales.receipt.discount');
  const discountButton = (
    <Button
      kind="link"
      label={hasDiscount ? discountLabel : t('pos.discount.add')}
      disabled={isUnanswered}
      onPress={onDiscount}
    />
  );

  return (
    <Column gap={2}>
      <Column gap={0}>
        {cart.patient && <CartPatient cart={cart} disabled={isUnanswered} />}
        <Row wrap gap={1} justify={hasDiscount ? 'flex-end' : 'space-between'}>
          {!hasDiscount && discountButton}
          {Number(cart.discount) > 0 && !hasDiscount && (
            <Badge
              tone="caution"
              label={t('pos.discount.lapsed', { amount: format.money(cart.discount) })}
            />
          )}
          {!patientIdOf(cart) && (
            <Button
              kind="link"
              label={t('patients.sale.add')}
              disabled={isUnanswered}
              onPress={onChoosePatient}
            />
          )}
        </Row>
        {(hasDiscount || hasAddedTax(totals)) && (
          <DetailRow label={t('sales.receipt.subtotal')} value={format.money(totals.subtotal)} />
        )}
        {hasDiscount && (
          <Row wrap gap={1} justify="space-between">
            {discountButton}
            <Text>−{format.money(totals.discount)}</Text>
          </Row>
        )}
        {hasAddedTax(totals) && (
          <Column style={[styles.tax, !hasDiscount && styles.underSubtotal]}>
            <DetailRow label={t('pricing.tax')} value={format.money(totals.tax)} />
          </Column>
        )}
        <Divider />
      </Column>
      <Row wrap accessible gap={1} justify="space-between" aria-live="polite">
        <Column gap={0}>
          <Text variant="heading">{t('sales.receipt.total')}</Text>
          {cashTotal && <Text variant="secondary">{cashTotal}</Text>}
        </Column>
        <Text variant="figure">{format.money(totals.total)}</Text>
      </Row>
      <CartCover disabled={isUnanswered} onChange={onChangeCover} />
      {!isUnanswered &&
        payments.map((payment, index) => <PaymentRow key={index} payment={payment} />)}
      {isUnanswered && (
        <Banner
          tone="caution"
          icon="cloud-off-outline"
          title={t('pos.unanswered')}
          message={t('pos.unansweredHint')}
        />
      )}
      {payments.length === 0 && !isPhone && (
        <Chips
          fill
          label={t('pos.payment.method')}
          options={methods}
          value={method}
          onChange={till.setMethod}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  tax: { paddingBottom: space(2) },
  underSubtotal: { paddingTop: space(2) },
});

export default CartSummary;
