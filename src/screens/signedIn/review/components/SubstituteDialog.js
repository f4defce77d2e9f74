import { orderableQuantity } from '@ambervial/domain/orders/orderableQuantity';
import { substituteCaution } from '@ambervial/domain/orders/substituteCaution';
import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { because } from '@ambervial/domain/schemas/fields';
import { lineReviewSchema } from '@ambervial/domain/schemas/orders';
import { describeQuantity, isSameQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Banner, Column, Field, FormDialog, Panes, Text } from '../../../../components';
import QuantityFields from '../../../../components/stock/QuantityFields';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import StockNote from '../../products/components/StockNote';

const quantityChangeSchema = line =>
  lineReviewSchema.refine(
    review =>
      !isSameQuantity({ qty: review.substituteQty, looseQty: review.substituteLooseQty }, line),
    because('review.sameQuantity', {}, 'substituteQty'),
  );

/** Offers another product for a line or, where `substitute` is the one ordered, another quantity. */
const SubstituteDialog = ({ line, ordered, substitute, onSubmit, onClose, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isSameProduct = substitute.id === ordered.id;
  const caution = substituteCaution(ordered, substitute);
  const { qty, looseQty } = orderableQuantity(line, substitute);
  const form = useSchemaForm({
    schema: isSameProduct ? quantityChangeSchema(line) : lineReviewSchema,
    defaultValues: {
      reviewStatus: 'substitute_offered',
      substituteProductId: substitute.id,
      substituteQty: qty,
      substituteLooseQty: looseQty || '',
      reviewNote: '',
    },
    onSubmit: async review => {
      await onSubmit(review).unwrap();
      onClose();
    },
  });

  const side = (label, product, price) => (
    <Column accessible gap={0.5}>
      <Text variant="secondary">{label}</Text>
      <Text bold>{productLabel(product)}</Text>
      <Text>{packLabel(product)}</Text>
      <Text>{t('review.each', { price: format.money(price) })}</Text>
      <StockNote units={product.sellable} looseUnits={product.sellableLoose} />
    </Column>
  );

  return (
    <FormDialog
      form={form}
      title={t(isSameProduct ? 'review.quantityTitle' : 'review.substituteTitle', {
        name: line.name,
      })}
      submitLabel={t(isSameProduct ? 'review.offerQuantity' : 'review.offer')}
      onClose={onClose}
    >
      <Panes compact>
        {side(t('review.ordered', { qty: describeQuantity(line, t) }), ordered, line.unitPrice)}
        {!isSameProduct && side(t('review.offered'), substitute, substitute.price)}
      </Panes>
      {caution && <Banner tone="caution" message={t(`review.${caution}`)} />}
      {children}
      <QuantityFields
        product={substitute}
        names={['substituteQty', 'substituteLooseQty']}
        label={t('review.quantity')}
      />
      <Field name="reviewNote" kind="long" label={t('review.note')} hint={t('review.noteHint')} />
    </FormDialog>
  );
};

export default SubstituteDialog;
