import { grossOf } from '@ambervial/domain/sales/priceSale';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, Stepper, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { colors, space } from '../../../../styles/theme';
import { useLineLots } from '../useLineLots';
import LotChoice from './LotChoice';

const CartLine = ({
  line,
  orderId,
  qtyRef,
  isFixed,
  isChecked,
  onQty,
  onQtyEntered,
  onScan,
  onLotChosen,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { tenant } = useWorkspace();
  const lots = useLineLots(line, orderId);
  const { picks, otherLots } = lots;

  return (
    <Column role="listitem" gap={1.5} style={styles.line}>
      <Row wrap gap={1}>
        <Column gap={0} style={styles.words}>
          <Text bold>
            {line.name}
            {line.rxRequired && <Text variant="badge" tone="info">{`  ${t('products.rx')}`}</Text>}
          </Text>
          {picks.map(({ id, batchNo, expiry, qty }) => (
            <Text key={id} variant="secondary">
              {t(picks.length > 1 ? 'pos.cart.partLot' : 'pos.cart.lot', {
                batchNo,
                qty,
                expiry: format.monthYear(expiry),
              })}
            </Text>
          ))}
        </Column>
        <Row gap={1} justify="space-between" style={styles.figures}>
          {isFixed ? (
            <Text tone="muted">× {format.number(line.qty)}</Text>
          ) : (
            <Stepper
              ref={qtyRef}
              name={line.name}
              value={line.qty}
              onChange={qty => onQty(line.productId, qty)}
              onSubmit={onQtyEntered}
              onScan={onScan}
            />
          )}
          <Text bold align="right" style={styles.amount}>
            {format.money(grossOf(line, tenant.currency))}
          </Text>
        </Row>
      </Row>
      {line.askedQty > 0 && (
        <Badge
          tone="caution"
          label={t('pos.cart.lowered', { qty: line.qty, askedQty: line.askedQty })}
        />
      )}
      {isChecked && otherLots.length === 0 && <Badge tone="good" label={t('pos.cart.matches')} />}
      {onLotChosen && (
        <LotChoice
          name={line.name}
          lots={lots}
          onChange={scanned => onLotChosen(line.productId, scanned)}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  line: { paddingVertical: space(2.5), borderBottomWidth: 1, borderColor: colors.divider },
  words: { flexGrow: 100, maxWidth: '100%', flexBasis: 140 },
  figures: { flexGrow: 1 },
  amount: { minWidth: 58 },
});

export default memo(CartLine);
