import { useTranslation } from 'react-i18next';
import {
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
import { useMethodOptions } from '../useMethodOptions';
import { useOpenCart } from '../useOpenCart';

const CartSummary = ({ method, isUnanswered, onMethod, onDiscount }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const methods = useMethodOptions();
  const { cart, totals } = useOpenCart();
  const hasDiscount = Number(totals.discount) > 0;
  const discountLabel = cart.discountPercent
    ? t('pos.discount.ofPercent', { percent: format.percent(cart.discountPercent / 100, 4) })
    : t('sales.receipt.discount');

  return (
    <Column gap={2}>
      <Column gap={0}>
        <DetailRow label={t('sales.receipt.subtotal')} value={format.money(totals.subtotal)} />
        <Row justify="space-between">
          <Button
            kind="link"
            label={hasDiscount ? discountLabel : t('pos.discount.add')}
            disabled={isUnanswered}
            onPress={onDiscount}
          />
          {hasDiscount && <Text>−{format.money(totals.discount)}</Text>}
        </Row>
        <Divider />
      </Column>
      <Row wrap accessible gap={1} justify="space-between" aria-live="polite">
        <Text variant="heading">{t('sales.receipt.total')}</Text>
        <Text variant="figure">{format.money(totals.total)}</Text>
      </Row>
      {isUnanswered && (
        <Banner
          tone="caution"
          icon="cloud-off"
          title={t('pos.unanswered')}
          message={t('pos.unansweredHint')}
        />
      )}
      {!isUnanswered && !isPhone && (
        <Chips
          fill
          label={t('pos.payment.method')}
          options={methods}
          value={method}
          onChange={onMethod}
        />
      )}
    </Column>
  );
};

export default CartSummary;
