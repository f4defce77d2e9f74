import { Card } from '../../../../components';
import { useOpenOrders } from '../../../../hooks/useOpenOrders';
import CartLine from './CartLine';

const CartLines = ({ cart }) => {
  const { orderedProductIds } = useOpenOrders();

  return (
    <Card divided>
      {cart.lines.map(({ product }) => (
        <CartLine
          key={product.id}
          cart={cart}
          product={product}
          isOnOrder={orderedProductIds.includes(product.id)}
        />
      ))}
    </Card>
  );
};

export default CartLines;
