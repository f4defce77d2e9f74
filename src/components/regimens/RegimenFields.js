import { hasOneAmount, hasSteps, hasUnitsByTime } from '@ambervial/domain/regimens/amounts';
import { latestStart } from '@ambervial/domain/regimens/doseDays';
import { UNITS } from '@ambervial/domain/schemas/regimens';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../hooks/useOptions';
import { useToday } from '../../hooks/useToday';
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
  const today = useToday();
  const { formState, getValues, setValue } = useFormContext();
  const [schedule, times, steps, unitsByTime] = useWatch({
    name: ['schedule', 'times', 'steps', 'unitsByTime'],
  });
  const hasTimes = schedule !== 'as_needed';
  const amounts = hasTimes ? { steps, unitsByTime } : {};

  // Going back to one dose asks for it afresh.
  const change = values =>
    Object.entries({ ...values, unitsPerDose: '' }).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true }),
    );
  const beginSteps = () => {
    const saved = formState.defaultValues;
    change({
      steps: [{ days: '', unitsPerDose: '' }],
      ...(getValues('startDate') === saved.startDate && { startDate: latestStart(saved, today) }),
    });
  };
  const splitByTime = () =>
    change({ unitsByTime: Object.fromEntries(times.map(time => [time, ''])) });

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
      {hasUnitsByTime(amounts) && (
        <Row>
          <Button
            kind="link"
            icon="equal"
            label={t('medicines.form.sameDose')}
            onPress={() => change({ unitsByTime: {} })}
          />
        </Row>
      )}
      {hasTimes && hasOneAmount(amounts) && (
        <Row wrap gap={5}>
          <Button
            kind="link"
            icon="stairs-down"
            label={t('medicines.form.inSteps')}
            onPress={beginSteps}
          />
          {times.length > 1 && (
            <Button
              kind="link"
              icon="sun-clock"
              label={t('medicines.form.byTime')}
              onPress={splitByTime}
            />
          )}
        </Row>
      )}
    </>
  );
};

export default RegimenFields;
