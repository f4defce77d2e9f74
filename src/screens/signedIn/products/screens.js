import ProductFormScreen from './ProductFormScreen';

export default { ProductForm: ProductFormScreen };
