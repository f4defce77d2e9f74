import { isOnAccount } from '@ambervial/domain/balances/debtsOf';
import { isCash } from '@ambervial/domain/sales/settle';
import { useTranslation } from 'react-i18next';
import { Banner, FormDialog, Row, Stat } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePaymentForm } from '../usePaymentForm';
import PaymentFields from './PaymentFields';
import PaymentRow from './PaymentRow';

/** Takes payments until the total is covered: an amount that falls short starts a split. See `usePaymentForm`. */
const PaymentDialog = ({ account, onScan, onClose, children, ...sale }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, taken, owed, isPaid, overpaid, roundedFrom, rest, remove } = usePaymentForm(sale);
  const dueLabel = roundedFrom
    ? t('pricing.dueRoundedFrom', { amount: format.money(roundedFrom) })
    : t('pos.payment.due');
  // Nothing changed hands for a part on account, so a lower total pays none of it back.
  const lastPart = taken.findLast(payment => !isCash(payment));
  const lowersCredit = overpaid.gt(0) && isOnAccount(lastPart) && overpaid.lte(lastPart.amount);
  const submitLabel = overpaid.gt(0)
    ? t(lowersCredit ? 'credit.till.lower' : 'pos.payment.paidBack', {
        amount: format.money(overpaid),
      })
    : t(rest.gt(0) ? 'pos.payment.addPart' : 'pos.payment.complete');

  return (
    <FormDialog {...{ form, submitLabel, onClose }} title={t('pos.payment.title')}>
      <Row wrap>
        <Stat label={dueLabel} value={format.money(owed)} />
        <Stat
          label={t(rest.gt(0) ? 'pos.payment.left' : 'pos.payment.change')}
          value={format.money(rest.abs())}
          tone={rest.gt(0) ? 'caution' : 'good'}
        />
      </Row>
      {children}
      {taken.map((payment, index) => (
        <PaymentRow
          key={index}
          payment={payment}
          onRemove={() => form.isSending() || remove(index)}
        />
      ))}
      {lowersCredit && rest.eq(0) && <Banner message={t('credit.till.totalFell')} />}
      {overpaid.gt(0) && !lowersCredit && (
        <Banner
          tone="caution"
          title={t('pos.payment.payBack', { amount: format.money(overpaid) })}
          message={t('pos.payment.payBackHint')}
        />
      )}
      {!isPaid && (
        <PaymentFields {...{ form, owed, account, onScan }} cashRounding={sale.cashRounding} />
      )}
    </FormDialog>
  );
};

export default PaymentDialog;
