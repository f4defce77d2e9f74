import { useTranslation } from 'react-i18next';
import { Badge, Button, Column, Row } from '../../../../components';

/** Asks for the lot that is due in place of a scanned one. `onChange` gets the line's scans as they then are. */
const LotChoice = ({
  name,
  lots: { refusal, dueLots, otherLots, ifSwapped, ifKept },
  onChange,
}) => {
  const { t } = useTranslation();
  const lots = { due: dueLots.join(', '), scanned: otherLots.map(pack => pack.batchNo).join(', ') };
  const isOpen = dueLots.length > 0 && (refusal || otherLots.some(pack => !pack.isKept));

  return (
    isOpen && (
      <Column gap={1.5}>
        {refusal ? (
          <Badge tone="danger" label={t(refusal.code, { name, batchNo: refusal.batchNo })} />
        ) : (
          <Badge tone="caution" label={t('pos.cart.otherLot', lots)} />
        )}
        <Row wrap gap={2}>
          <Button
            grow
            kind="secondary"
            label={t('pos.cart.swapLot', lots)}
            onPress={() => onChange(ifSwapped)}
          />
          {!refusal && (
            <Button
              grow
              kind="secondary"
              label={t('pos.cart.keepLot', lots)}
              onPress={() => onChange(ifKept)}
            />
          )}
        </Row>
      </Column>
    )
  );
};

export default LotChoice;
