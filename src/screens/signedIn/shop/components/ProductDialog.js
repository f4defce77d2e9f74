import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Stepper } from '../../../../components';
import { settled } from '../../../../utils/settled';
import { useCart } from '../useCart';
import ProductDetail from './ProductDetail';

/** A product, and how many packs of it go in the cart. `beforeAdding` must work first, and `onAdded` follows. */
const ProductDialog = ({ product, pharmacy, addLabel, beforeAdding, onAdded, onClose }) => {
  const { t } = useTranslation();
  const cart = useCart(pharmacy);
  const inCart = cart.qtyOf(product);
  const [qty, setQty] = useState(inCart || 1);
  const name = productLabel(product);

  const add = async () => {
    await settled(beforeAdding?.());
    cart.put(product, qty);
    onClose();
    onAdded?.();
  };

  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={
        <>
          <Stepper name={name} min={inCart > 0 ? 0 : 1} value={qty} onChange={setQty} />
          <Button
            grow
            label={addLabel ?? t(inCart > 0 ? 'shop.cart.update' : 'shop.cart.add')}
            onPress={add}
          />
        </>
      }
    >
      <ProductDetail product={product} pharmacy={pharmacy} />
    </Dialog>
  );
};

export default ProductDialog;
