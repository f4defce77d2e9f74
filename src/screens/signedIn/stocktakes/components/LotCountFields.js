import { useTranslation } from 'react-i18next';
import { Column, Field, FieldNote, Panes, Text } from '../../../../components';
import { useLotLabel } from '../../batches/useLotLabel';
import { describeCount } from '../describeCount';

/** The count of a lot that is already on the sheet. */
const LotCountFields = ({ lot, countsLoose, prefix, autoFocus, submits }) => {
  const { t } = useTranslation();
  const lotLabel = useLotLabel();
  const label = lot.batchNo ? lotLabel(lot) : t('inventory.field.qty');
  const hint =
    lot.countedQty === null
      ? undefined
      : t('inventory.stocktake.countedBefore', {
          ...describeCount(lot, t),
          context: countsLoose ? 'loose' : undefined,
        });
  const packs = { name: `${prefix}countedQty`, kind: 'whole', autoFocus };

  return countsLoose ? (
    <Column gap={3} role="group" aria-label={label}>
      <Text bold>{label}</Text>
      <Panes compact>
        <Field {...packs} label={t('inventory.stocktake.sealed')} />
        <Field
          submits={submits}
          name={`${prefix}countedLooseQty`}
          kind="whole"
          label={t('inventory.field.looseQty')}
        />
      </Panes>
      {hint && <FieldNote hint={hint} />}
    </Column>
  ) : (
    <Field {...packs} submits={submits} label={label} hint={hint} />
  );
};

export default LotCountFields;
