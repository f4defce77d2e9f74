import { isOnAccount } from '@ambervial/domain/balances/debtsOf';
import { describeRounding } from '@ambervial/domain/sales/describeTotals';
import { isInsurer } from '@ambervial/domain/sales/shareRefund';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { space } from '../../../../styles/theme';
import ReceiptRow from './ReceiptRow';

/** What each of a sale's `refundable` payments has left, beside what the refund's `payments` give it. */
const RefundShares = ({ refundable, payments, rounding }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { money } = format;
  const amountFor = index => payments.find(payment => payment.paymentIndex === index)?.amount;
  const cashInstead = amountFor(null);

  return (
    <Section title={t('refunds.payBack')} style={styles.section}>
      {refundable.map(payment => (
        <ReceiptRow
          key={payment.paymentIndex}
          strong
          label={[t(`terms.method.${payment.method}`), payment.paymentRef]
            .filter(Boolean)
            .join(' · ')}
          value={money(amountFor(payment.paymentIndex) ?? 0)}
          notes={[
            t('refunds.left', { left: money(payment.left), paid: money(payment.paid) }),
            ...(isInsurer(payment) ? [t('refunds.toInsurer')] : []),
            ...(isOnAccount(payment) ? [t('refunds.offDebt')] : []),
          ]}
        />
      ))}
      {cashInstead && (
        <ReceiptRow strong label={t('terms.method.cash')} value={money(cashInstead)} />
      )}
      {describeRounding(rounding, { t, format }).map(({ label, value }) => (
        <Text key={label} variant="secondary">{`${label} ${value}`}</Text>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  // Level with the heading beside it, which a button makes taller.
  section: { paddingTop: space(3) },
});

export default RefundShares;
