import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../../components';
import { useLotLabel } from '../../batches/useLotLabel';

/** A field for the packs of a transfer's line, and one for its loose units, as far as it has either. */
const ArrivalFields = ({ line, prefix }) => {
  const { t } = useTranslation();
  const lotLabel = useLotLabel();
  const name = productLabel(line);
  const parts = [
    { field: 'receivedQty', label: name, qty: line.qty },
    {
      field: 'receivedLooseQty',
      label: t('inventory.transfer.loose', { name }),
      qty: line.looseQty,
    },
  ];

  return parts
    .filter(({ qty }) => qty > 0)
    .map(({ field, label, qty }) => (
      <Field
        key={field}
        selectTextOnFocus
        name={prefix + field}
        kind="whole"
        label={label}
        hint={line.batchNo && lotLabel(line)}
        suffix={t('inventory.transfer.ofSent', { qty })}
      />
    ));
};

export default ArrivalFields;
