import { useTranslation } from 'react-i18next';
import { Icon, IconButton, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useInsurerOptions } from '../../insurers/useInsurerOptions';

/** A payment that has been entered. */
const PaymentRow = ({ payment: { method, amount, paymentRef, insurerId }, onRemove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const insurer = useInsurerOptions({ skip: !insurerId }).find(({ value }) => value === insurerId);

  return (
    <Row gap={2}>
      <Icon name="check-circle" size={20} tone="good" />
      <Text grow>
        {[t(`terms.method.${method}`), insurer?.label, paymentRef].filter(Boolean).join(' · ')}
      </Text>
      <Text bold>{format.money(amount)}</Text>
      {onRemove && (
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={t('pos.payment.remove', { amount: format.money(amount) })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
};

export default PaymentRow;
