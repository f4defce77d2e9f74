import { barcodeIn } from '@ambervial/domain/products/barcodeIn';
import { PRODUCT_DEFAULTS, productSchema } from '@ambervial/domain/schemas/products';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { findProductTwins } from '../../../../api/twins';
import {
  Banner,
  Column,
  Field,
  FormScreen,
  MoneyInput,
  Panes,
  Row,
  ScanButton,
} from '../../../../components';
import { usePriceWording } from '../../../../hooks/usePriceWording';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { toast } from '../../../../utils/toast';
import { useTwinCheck } from '../../twins/useTwinCheck';
import { useProductSaver } from '../useProductSaver';
import ArchiveButton from './ArchiveButton';
import BelowCostNote from './BelowCostNote';
import CategoryInput from './CategoryInput';
import FurtherDetails from './FurtherDetails';
import PhotoInput from './PhotoInput';
import PrescriptionFields from './PrescriptionFields';
import ProductTwinDialog from './ProductTwinDialog';

const formSchema = productSchema.extend({ photo: z.any() });

const valuesOf = product => ({
  ...Object.fromEntries(
    Object.keys(productSchema.shape).map(field => [field, product[field] ?? '']),
  ),
  otherBarcodes: product.otherBarcodes.join(', '),
  photo: product.photoId ? { id: product.id, photoId: product.photoId } : null,
});

const ProductForm = ({ product }) => {
  const { t } = useTranslation();
  const wording = usePriceWording();
  const navigation = useNavigation();
  const save = useProductSaver(product);
  const { maySave, question } = useTwinCheck(findProductTwins, ['name', 'strength']);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: valuesOf(product ?? PRODUCT_DEFAULTS),
    onSubmit: async (values, { id, changes }) => {
      if (!(await maySave(values, { id: product?.id ?? id, changes }))) {
        return;
      }
      await save(values, { id, changes });
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  const named = name => ({ name, label: t(`products.field.${name}`) });

  return (
    <FormScreen
      form={form}
      title={t(product ? 'products.edit' : 'products.add')}
      action={product && <ArchiveButton product={product} />}
    >
      {product?.archived && (
        <Banner tone="caution" icon="archive-arrow-down" message={t('products.isArchived')} />
      )}
      <Panes compact weights={[2, 1]}>
        <Field {...named('name')} />
        <Field {...named('strength')} hint={t('products.hint.strength')} />
      </Panes>
      <Panes compact weights={[2, 1]}>
        <Field {...named('genericName')} hint={t('products.hint.genericName')} />
        <Field {...named('form')} hint={t('products.hint.form')} />
      </Panes>
      <PrescriptionFields product={product} />
      <Panes compact>
        <Field {...named('price')} as={MoneyInput} hint={t('products.hint.price', wording)} />
        <Field {...named('taxRate')} kind="decimal" suffix="%" />
      </Panes>
      {product && <BelowCostNote product={product} field="price" />}
      <Panes compact>
        <Field {...named('sku')} kind="code" hint={t('products.hint.sku')} />
        <Row gap={1} align="flex-start">
          <Column grow>
            <Field {...named('barcode')} kind="code" />
          </Column>
          <ScanButton
            besideField
            onScan={code => form.setValue('barcode', barcodeIn(code), { shouldDirty: true })}
          />
        </Row>
      </Panes>
      <Panes compact>
        <Field {...named('packSize')} kind="whole" hint={t('products.hint.packSize')} />
        <Field {...named('orderMultiple')} kind="whole" hint={t('products.hint.orderMultiple')} />
      </Panes>
      <Field {...named('category')} as={CategoryInput} />
      <Field name="photo" as={PhotoInput} />
      <FurtherDetails product={product} />
      {question && <ProductTwinDialog {...question} form={form} />}
    </FormScreen>
  );
};

export default ProductForm;
