import { useTranslation } from 'react-i18next';
import Field from '../form/Field';
import Panes from '../layout/Panes';

/**
 * The field `qty` after `prefix`, such as 'lines.0.', and `looseQty` beside it if the product is sold loose
 * or the quantity `held` has loose units. `names` gives the two fields other names.
 */
const QuantityFields = ({
  product,
  held,
  label,
  prefix = '',
  names = ['qty', 'looseQty'],
  submits,
}) => {
  const { t } = useTranslation();
  const [packs, loose] = names.map(name => ({
    name: prefix + name,
    kind: 'whole',
    selectTextOnFocus: true,
    submits,
  }));

  return product?.sellLoose || held?.looseQty > 0 ? (
    <Panes compact>
      <Field {...packs} label={t('inventory.field.inBoxes', { label })} />
      <Field {...loose} label={t('inventory.field.looseQty')} />
    </Panes>
  ) : (
    <Field {...packs} label={label} />
  );
};

export default QuantityFields;
