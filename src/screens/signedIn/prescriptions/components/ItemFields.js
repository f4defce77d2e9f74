import {
  countIn,
  unitsAmiss,
  withDays,
  withDirections,
  withUnits,
} from '@ambervial/domain/prescriptions/changeItem';
import { describeDirections } from '@ambervial/domain/prescriptions/describeDirections';
import {
  startingDoseOf,
  unitOfProduct,
  USUAL_TIMINGS,
  usualRegimen,
} from '@ambervial/domain/prescriptions/usualDirections';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips, Column, Field, FieldNote, PickerInput } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOptions } from '../../../../hooks/useOptions';
import { quantityLabel } from '../quantityLabel';
import DirectionsDialog from './DirectionsDialog';
import FieldRow from './FieldRow';

/** The directions, quantity, days and repeats of the item at `name` in a Form, which starts from `blankItem`. */
const ItemFields = ({ name, product, onScan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timings = useOptions('dispensing.oneDose', USUAL_TIMINGS);
  const { setValue, trigger, formState } = useFormContext();
  const item = useWatch({ name });
  const [isDirecting, setDirecting] = useState(false);
  const unit = unitOfProduct(product);
  const days = countIn(item.daysSupply);
  const words = describeDirections({ ...item, daysSupply: days }, t, format);
  const needed = unitsAmiss(item, product);

  const change = (rule, value) => {
    Object.entries(rule(item, product, value))
      .filter(([field, next]) => next !== item[field])
      .forEach(([field, next]) => setValue(`${name}.${field}`, next, { shouldDirty: true }));
    if (formState.isSubmitted) {
      trigger(name);
    }
  };
  const count = (field, label) => ({
    name: `${name}.${field}`,
    label,
    kind: 'whole',
    selectTextOnFocus: true,
    onScan,
  });

  return (
    <Column>
      <FieldRow widths={[290, 92, 68, 88]}>
        <Field
          as={PickerInput}
          name={`${name}.directions`}
          label={t('dispensing.directions.title')}
          icon="pencil-outline"
          shown={words}
          onOpen={() => setDirecting(true)}
        />
        <Field
          {...count('units', quantityLabel(product, t))}
          onChange={units => change(withUnits, units)}
        />
        <Field
          {...count('daysSupply', t('dispensing.item.days'))}
          onChange={typed => change(withDays, typed)}
        />
        <Field {...count('repeats', t('dispensing.item.repeats'))} />
      </FieldRow>
      {needed && <FieldNote hint={t('dispensing.item.courseNeeds', { count: days, needed })} />}
      {!words && Boolean(startingDoseOf(unit)) && (
        <Chips
          label={t('dispensing.directions.usual')}
          options={timings}
          onChange={timing =>
            change(withDirections, { regimen: usualRegimen(timing, unit), directions: '' })
          }
        />
      )}
      {isDirecting && (
        <DirectionsDialog
          {...{ item, product }}
          onDone={directions => change(withDirections, directions)}
          onClose={() => setDirecting(false)}
        />
      )}
    </Column>
  );
};

export default ItemFields;
