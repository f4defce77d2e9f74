import { usualDosesOf } from '@ambervial/domain/prescriptions/usualDirections';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import { UNITS } from '@ambervial/domain/schemas/regimens';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips, Column, Field, Panes, SelectInput } from '../../../../components';
import AmountInput from '../../../../components/regimens/AmountInput';
import { useFormat } from '../../../../hooks/useFormat';
import { useOptions } from '../../../../hooks/useOptions';

/** How much is taken at one of the usual timings. */
const DoseFields = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useOptions('medicines.unit', UNITS);
  const [unit, timing] = useWatch({ name: ['unit', 'timing'] });
  const { field } = useController({ name: 'unitsPerDose' });
  const doses = usualDosesOf(unit);

  return (
    <Column>
      <Panes compact>
        <Field as={AmountInput} name="unitsPerDose" label={t('medicines.form.unitsPerDose')} />
        <Field as={SelectInput} name="unit" label={t('medicines.form.unit')} options={units} />
        {timing === 'asNeeded' && (
          <Field as={AmountInput} name="maxPerDay" label={t('medicines.form.maxPerDay')} />
        )}
      </Panes>
      {doses.length > 0 && (
        <Chips
          label={t('dispensing.directions.usualDoses')}
          options={doses.map(value => ({ value, label: describeUnits(value, unit, t, format) }))}
          value={Number(field.value)}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
};

export default DoseFields;
