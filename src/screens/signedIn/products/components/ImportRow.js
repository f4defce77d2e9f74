import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const WEIGHTY_FIELDS = ['rxRequired', 'controlled'];

/** A line of a file, with what the import does with it or why it was refused. */
const ImportRow = ({ row }) => {
  const { line, name, outcome, changes = [], lots = [], notes = [] } = row;
  const { t } = useTranslation();
  const format = useFormat();

  const yesOrNo = isYes => t(isYes ? 'products.yes' : 'products.no');
  const formats = {
    price: format.money,
    loosePrice: format.money,
    sellLoose: yesOrNo,
    counterOnly: yesOrNo,
    controlled: yesOrNo,
    tracking: tracking => t(`products.tracking.${tracking}`),
    otherBarcodes: codes => codes.join(', '),
    costPrice: format.unitCost,
    taxRate: rate => format.percent(rate / 100, 4),
    rxRequired: isRequired =>
      t(isRequired ? 'products.prescriptionOnly' : 'products.overTheCounter'),
  };
  const describeChange = ({ field, batchNo, from, to }) => {
    const shown = formats[field] ?? String;
    const label = t(`products.field.${field}`);
    return t(from === null || from.length === 0 ? 'imports.filledIn' : 'imports.change', {
      field: batchNo ? `${label} (${batchNo})` : label,
      from: from !== null && shown(from),
      to: shown(to),
    });
  };
  const describeLot = ({ batchNo, expiry, qty, looseQty, costPrice }) =>
    t(batchNo ? 'imports.lot' : 'imports.stockWithoutLot', {
      quantity: looseQty
        ? describeQuantity({ qty, looseQty }, t)
        : t('imports.packs', { count: qty }),
      batchNo,
      expiry: expiry && format.date(expiry),
      cost: format.unitCost(costPrice),
    });
  const subtitle =
    outcome === 'created'
      ? `${formats.price(row.price)} · ${formats.rxRequired(row.rxRequired)}`
      : row.message;

  return (
    <ListRow
      title={name || t('imports.unnamed')}
      subtitle={outcome === 'skipped' ? t('imports.isTitle') : subtitle}
      trailing={<Badge label={t('imports.atLine', { line })} />}
    >
      {changes.map((change, place) => (
        <Text
          key={place}
          variant="secondary"
          bold={WEIGHTY_FIELDS.includes(change.field)}
          tone={WEIGHTY_FIELDS.includes(change.field) ? 'caution' : undefined}
        >
          {describeChange(change)}
        </Text>
      ))}
      {lots.map((lot, place) => (
        <Text key={place} variant="secondary">
          {describeLot(lot)}
        </Text>
      ))}
      {notes.map((note, place) => (
        <Text key={place} variant="secondary" tone="caution">
          {note.message}
        </Text>
      ))}
    </ListRow>
  );
};

export default ImportRow;
