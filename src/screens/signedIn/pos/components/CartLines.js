import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Scroll } from '../../../../components';
import { useOpenCart } from '../useOpenCart';
import { useTill } from '../useTill';
import CartHeading from './CartHeading';
import CartLine from './CartLine';

const CartLines = ({ lastQtyRef, onScan, onQtyEntered, onSellLoose }) => {
  const { t } = useTranslation();
  const till = useTill();
  const { order, lines, sentPayments } = useOpenCart().cart;
  const listRef = useRef();
  const linesSeen = useRef(0);

  // A ref that moved to each new line would draw the one before it again.
  const qtyFields = useRef(new Map()).current;
  useImperativeHandle(lastQtyRef, () => ({
    focus: () => qtyFields.get(lines.at(-1)?.productId)?.focus(),
  }));

  const showNewLine = () => {
    if (lines.length > linesSeen.current) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    linesSeen.current = lines.length;
  };

  return (
    <Column grow gap={0}>
      <CartHeading order={order} isSent={Boolean(sentPayments)} />
      <Divider />
      <Scroll
        ref={listRef}
        gap={0}
        role="list"
        aria-label={t('pos.cart.title')}
        onContentSizeChange={showNewLine}
      >
        {lines.map(line => (
          <CartLine
            key={line.productId}
            line={line}
            qtyFields={qtyFields}
            isFixed={Boolean(order || sentPayments)}
            isChecked={Boolean(order && line.scanned?.length)}
            orderId={order?.id}
            onLotChosen={sentPayments ? undefined : till.setScanned}
            onQuantity={till.setQuantity}
            onSubmit={onQtyEntered}
            {...{ onScan, onSellLoose }}
          />
        ))}
      </Scroll>
    </Column>
  );
};

export default CartLines;
