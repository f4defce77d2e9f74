import { weekdayName } from '@ambervial/domain/medicines/describe';
import { SCHEDULES, WEEKDAYS } from '@ambervial/domain/schemas/medicines';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, DateInput, Field, Panes, Section } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOptions } from '../../../../hooks/useOptions';
import TimesInput from './TimesInput';

const ScheduleFields = () => {
  const { t } = useTranslation();
  const schedules = useOptions('medicines.schedule', SCHEDULES);
  const format = useFormat();
  const schedule = useWatch({ name: 'schedule' });

  return (
    <Section gap={5} title={t('medicines.form.when')}>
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
          name="everyDays"
          kind="whole"
          label={t('medicines.form.everyDays')}
          hint={t('medicines.form.everyDaysHint')}
        />
      )}
      {schedule !== 'as_needed' && <Field as={TimesInput} name="times" />}
      <Panes compact>
        <Field as={DateInput} name="startDate" label={t('medicines.firstDay')} />
        <Field
          as={DateInput}
          clearable
          name="endDate"
          label={t('medicines.lastDay')}
          placeholder={t('medicines.form.noEnd')}
        />
      </Panes>
    </Section>
  );
};

export default ScheduleFields;
