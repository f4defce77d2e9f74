import { useTranslation } from 'react-i18next';
import { useProductQuery } from '../../../api/products';
import { QueryView, Screen } from '../../../components';
import ProductForm from './components/ProductForm';

const ProductFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const id = route.params?.id;
  const product = useProductQuery({ id }, { skip: !id });

  return id && !product.currentData ? (
    <Screen narrow title={t('products.edit')}>
      <QueryView query={product} />
    </Screen>
  ) : (
    <ProductForm key={id} product={product.currentData} />
  );
};

export default ProductFormScreen;
