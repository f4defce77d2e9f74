import { changeToLot } from '@ambervial/domain/stock/planCounts';
import { describeQuantity, isNothing, splitUnits, unitsOf } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Row, Text } from '../../../../components';
import { space } from '../../../../styles/theme';
import { useLotLabel } from '../../batches/useLotLabel';
import { describeCount } from '../describeCount';

const verdictOn = (change, packSize, t) => {
  const units = unitsOf(change, packSize);
  if (units === 0) {
    return {
      tone: 'good',
      label: t(isNothing(change) ? 'inventory.stocktake.matches' : 'inventory.stocktake.sameTotal'),
    };
  }
  const gap = splitUnits(Math.abs(units), packSize);
  const words = describeQuantity(gap, t);
  // The sign covers both parts.
  const size = gap.qty > 0 && gap.looseQty > 0 ? `(${words})` : words;
  return units < 0 ? { tone: 'danger', label: `−${size}` } : { tone: 'info', label: `+${size}` };
};

/** Says why a lot's change is not the plain difference of its count. */
const ShiftNote = ({ lot, packSize }) => {
  const { t } = useTranslation();
  const miscounted = {
    qty: lot.countedQty - lot.expectedQty,
    looseQty: lot.countedLooseQty - lot.expectedLooseQty,
  };
  const units = unitsOf(changeToLot(lot), packSize) - unitsOf(miscounted, packSize);
  const shifted = splitUnits(Math.abs(units), packSize);

  return (
    units !== 0 && (
      <Text variant="secondary" tone="info">
        {t(units > 0 ? 'inventory.stocktake.borrowed' : 'inventory.stocktake.lent', {
          count: shifted.qty,
          qty: describeQuantity(shifted, t),
          context: shifted.looseQty > 0 ? 'loose' : undefined,
        })}
      </Text>
    )
  );
};

const LotResult = ({ lot, packSize }) => {
  const { t } = useTranslation();
  const lotLabel = useLotLabel();
  const isCounted = lot.countedQty !== null;
  const change = changeToLot(lot);

  return (
    <>
      <Row wrap gap={1} justify="space-between" style={styles.lot}>
        <Text variant="secondary">{lot.batchNo && lotLabel(lot)}</Text>
        {(isCounted || !isNothing(change)) && (
          <Row wrap>
            <Text variant="secondary" tone="plain">
              {t(
                isCounted ? 'inventory.stocktake.result' : 'inventory.stocktake.notCounted',
                describeCount(lot, t),
              )}
            </Text>
            <Badge {...verdictOn(change, packSize, t)} />
          </Row>
        )}
      </Row>
      <ShiftNote lot={lot} packSize={packSize} />
    </>
  );
};

const styles = StyleSheet.create({ lot: { marginTop: space(1) } });

export default LotResult;
