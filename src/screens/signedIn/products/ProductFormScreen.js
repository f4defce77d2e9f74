import { useTranslation } from 'react-i18next';
import { useProductQuery } from '../../../api/products';
import { LoadedScreen } from '../../../components';
import ProductForm from './components/ProductForm';

const ProductFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useProductQuery({ id }, { skip: !id });

  return (
    <LoadedScreen title={t('products.edit')} query={query}>
      {product => <ProductForm key={id} product={product} />}
    </LoadedScreen>
  );
};

export default ProductFormScreen;
