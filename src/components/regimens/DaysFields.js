import { weekdayName } from '@ambervial/domain/regimens/describe';
import { SCHEDULES, WEEKDAYS } from '@ambervial/domain/schemas/regimens';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useOptions } from '../../hooks/useOptions';
import ChoiceInput from '../form/ChoiceInput';
import Field from '../form/Field';
import Panes from '../layout/Panes';
import AmountInput from './AmountInput';

/** A regimen's `schedule`, and what the chosen one needs to know. */
const DaysFields = () => {
  const { t } = useTranslation();
  const schedules = useOptions('medicines.schedule', SCHEDULES);
  const format = useFormat();
  const schedule = useWatch({ name: 'schedule' });

  return (
    <>
      <Field
        as={ChoiceInput}
        name="schedule"
        label={t('medicines.form.schedule')}
        options={schedules}
      />
      {schedule === 'weekdays' && (
        <Field
          as={ChoiceInput}
          multiple
          name="weekdays"
          label={t('medicines.form.weekdays')}
          options={WEEKDAYS.map(value => ({ value, label: weekdayName(value, format) }))}
        />
      )}
      {schedule === 'interval' && (
        <Field
          selectTextOnFocus
          name="everyDays"
          kind="whole"
          label={t('medicines.form.everyDays')}
          hint={t('medicines.form.everyDaysHint')}
        />
      )}
      {schedule === 'cycle' && (
        <Panes compact>
          <Field
            name="daysOn"
            kind="whole"
            label={t('medicines.form.daysOn')}
            hint={t('medicines.form.daysOnHint')}
          />
          <Field name="daysOff" kind="whole" label={t('medicines.form.daysOff')} />
        </Panes>
      )}
      {schedule === 'as_needed' && (
        <Field
          as={AmountInput}
          name="maxPerDay"
          label={t('medicines.form.maxPerDay')}
          hint={t('medicines.form.maxPerDayHint')}
        />
      )}
    </>
  );
};

export default DaysFields;
