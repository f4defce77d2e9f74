import { orderableQuantity } from '@ambervial/domain/orders/orderableQuantity';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { isNothing } from '@ambervial/domain/stock/quantity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Divider, Stepper, Text } from '../../../../components';
import { settled } from '../../../../utils/settled';
import { useCart } from '../useCart';
import ProductDetail from './ProductDetail';
import QuantitySteppers from './QuantitySteppers';

/** A product, and how much of it goes in the cart. `beforeAdding` must work first, and `onAdded` follows. */
const ProductDialog = ({ product, pharmacy, addLabel, beforeAdding, onAdded, onClose }) => {
  const { t } = useTranslation();
  const cart = useCart(pharmacy);
  const inCart = cart.quantityIn(product);
  const isNew = isNothing(inCart);
  const [quantity, setQuantity] = useState(orderableQuantity(isNew ? { qty: 1 } : inCart, product));
  const name = productLabel(product);

  const add = async () => {
    await settled(beforeAdding?.());
    cart.put(product, quantity);
    onClose();
    onAdded?.();
  };

  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={
        <>
          {product.sellLoose ? (
            <Text variant="title" aria-live="polite">
              {cart.priceOf({ product, ...quantity })}
            </Text>
          ) : (
            <Stepper
              name={name}
              min={isNew ? 1 : 0}
              value={quantity.qty}
              onChange={qty => setQuantity({ qty })}
            />
          )}
          <Button
            grow
            disabled={isNew && isNothing(quantity)}
            label={addLabel ?? t(isNew ? 'shop.cart.add' : 'shop.cart.update')}
            onPress={add}
          />
        </>
      }
    >
      <ProductDetail product={product} pharmacy={pharmacy} />
      {product.sellLoose && (
        <>
          <Divider />
          <QuantitySteppers product={product} value={quantity} onChange={setQuantity} />
        </>
      )}
    </Dialog>
  );
};

export default ProductDialog;
