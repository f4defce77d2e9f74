import { hasOneAmount, hasSteps, hasUnitsByTime } from '@ambervial/domain/regimens/amounts';
import { UNITS } from '@ambervial/domain/schemas/regimens';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../hooks/useOptions';
import Button from '../controls/Button';
import Field from '../form/Field';
import SelectInput from '../form/SelectInput';
import Panes from '../layout/Panes';
import Row from '../layout/Row';
import AmountInput from './AmountInput';
import DaysFields from './DaysFields';
import StepsFields from './StepsFields';
import TimesFields from './TimesFields';

/** How much and when, in a Form that starts from `regimenFormValues`. The dates are in CourseFields. */
const RegimenFields = () => {
  const { t } = useTranslation();
  const units = useOptions('medicines.unit', UNITS);
  const { setValue } = useFormContext();
  const [schedule, times, steps, unitsByTime] = useWatch({
    name: ['schedule', 'times', 'steps', 'unitsByTime'],
  });
  const hasTimes = schedule !== 'as_needed';
  const amounts = hasTimes ? { steps, unitsByTime } : {};

  const link = (key, icon, name, value) => (
    <Button
      kind="link"
      icon={icon}
      label={t(`medicines.form.${key}`)}
      onPress={() => setValue(name, value, { shouldDirty: true })}
    />
  );
  const blankAmounts = Object.fromEntries(times.map(time => [time, '']));

  return (
    <>
      <Panes compact>
        <Field as={SelectInput} name="unit" label={t('medicines.form.unit')} options={units} />
        {hasOneAmount(amounts) && (
          <Field
            as={AmountInput}
            name="unitsPerDose"
            label={t('medicines.form.unitsPerDose')}
            hint={t('medicines.form.unitsPerDoseHint')}
          />
        )}
      </Panes>
      <DaysFields />
      {hasTimes && <TimesFields />}
      {hasSteps(amounts) && <StepsFields />}
      {hasUnitsByTime(amounts) && <Row>{link('sameDose', 'equal', 'unitsByTime', {})}</Row>}
      {hasTimes && hasOneAmount(amounts) && (
        <Row wrap gap={5}>
          {link('inSteps', 'stairs-down', 'steps', [{ days: '', unitsPerDose: '' }])}
          {times.length > 1 && link('byTime', 'sun-clock', 'unitsByTime', blankAmounts)}
        </Row>
      )}
    </>
  );
};

export default RegimenFields;
