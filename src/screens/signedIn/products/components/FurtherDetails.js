import { isService, TRACKINGS } from '@ambervial/domain/products/kinds';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, Divider, Field, Panes, Toggle, Unfold } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import BarcodesInput from './BarcodesInput';
import BelowCostNote from './BelowCostNote';
import LoosePriceField from './LoosePriceField';

const FIELDS = ['tracking', 'sellLoose', 'loosePrice', 'counterOnly', 'shelf', 'otherBarcodes'];

const hasAny = ({ tracking, sellLoose, counterOnly, shelf, otherBarcodes }) =>
  tracking !== 'lot' || sellLoose || counterOnly || Boolean(shelf) || otherBarcodes.length > 0;

/** The part of the product form that most products do without. */
const FurtherDetails = ({ product }) => {
  const { t } = useTranslation();
  const trackings = useOptions('products.tracking', TRACKINGS);
  const [tracking, sellLoose, loosePrice, controlled] = useWatch({
    name: ['tracking', 'sellLoose', 'loosePrice', 'controlled'],
  });
  const isGoods = !isService({ tracking });
  const named = name => ({
    name,
    label: t(`products.field.${name}`),
    hint: t(`products.hint.${name}`, { context: tracking }),
  });

  return (
    <Unfold label={t('products.further')} fields={FIELDS} isOpen={product && hasAny(product)}>
      <Divider />
      <Field {...named('tracking')} as={ChoiceInput} options={trackings} />
      {(isGoods || sellLoose) && <Field {...named('sellLoose')} as={Toggle} />}
      {(sellLoose || Boolean(loosePrice)) && <LoosePriceField />}
      {product && <BelowCostNote product={product} field="loosePrice" />}
      {isGoods && !controlled && <Field {...named('counterOnly')} as={Toggle} />}
      <Panes compact weights={[1, 2]}>
        <Field {...named('shelf')} />
        <Field {...named('otherBarcodes')} as={BarcodesInput} />
      </Panes>
    </Unfold>
  );
};

export default FurtherDetails;
