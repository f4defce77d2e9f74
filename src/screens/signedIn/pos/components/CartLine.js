import { partsOfLine } from '@ambervial/domain/sales/lineParts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column } from '../../../../components';
import { colors, space } from '../../../../styles/theme';
import { useLineLots } from '../useLineLots';
import CartLinePart from './CartLinePart';
import LotChoice from './LotChoice';
import OtherBranches from './OtherBranches';
import SellLooseButton from './SellLooseButton';

const CartLine = ({
  line,
  orderId,
  qtyFields,
  isChecked,
  onLotChosen,
  onSellLoose,
  ...controls
}) => {
  const { t } = useTranslation();
  const lots = useLineLots(line, orderId);
  const parts = partsOfLine(line);
  const offersLoose = line.sellLoose && !line.looseQty && !controls.isFixed;

  const qtyRef = field => {
    qtyFields.set(line.productId, field);
  };

  return (
    <Column role="listitem" gap={2.5} style={styles.line}>
      {parts.map(part => (
        <CartLinePart
          key={part.field}
          part={part}
          picks={lots.picks}
          qtyRef={part === parts.at(-1) ? qtyRef : undefined}
          {...controls}
        >
          {offersLoose && <SellLooseButton onPress={() => onSellLoose(line)} />}
        </CartLinePart>
      ))}
      {line.lowered && <Badge tone="caution" label={t('pos.cart.lowered', line.lowered)} />}
      {(line.lowered || line.isShort) && <OtherBranches productId={line.productId} />}
      {isChecked && lots.otherLots.length === 0 && (
        <Badge tone="good" label={t('pos.cart.matches')} />
      )}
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
  line: { paddingVertical: space(1.5), borderBottomWidth: 1, borderColor: colors.divider },
});

export default memo(CartLine);
