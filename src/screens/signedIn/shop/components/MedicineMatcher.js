import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMedicineMutation } from '../../../../api/medicines';
import { Banner } from '../../../../components';
import Catalogue from './Catalogue';
import ProductDialog from './ProductDialog';

/** Asks which product a medicine is, since the app never guesses. The answer is remembered and goes in the cart. */
const MedicineMatcher = ({ medicine, pharmacy, onAdded }) => {
  const { t } = useTranslation();
  const [changeMedicine] = useChangeMedicineMutation();
  const [product, setProduct] = useState();

  return (
    <>
      <Banner
        icon="help-circle"
        title={t('shop.refill.which', { name: productLabel(medicine) })}
        message={t('shop.refill.whichHint')}
      />
      <Catalogue
        key={pharmacy.id}
        pharmacy={pharmacy}
        initialSearch={medicine.name}
        onOpen={setProduct}
      />
      {product && (
        <ProductDialog
          product={product}
          pharmacy={pharmacy}
          addLabel={t('shop.refill.confirm')}
          beforeAdding={() => changeMedicine({ id: medicine.id, productId: product.id })}
          onAdded={() => onAdded(product)}
          onClose={() => setProduct(undefined)}
        />
      )}
    </>
  );
};

export default MedicineMatcher;
