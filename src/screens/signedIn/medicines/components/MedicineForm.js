import { shortGap } from '@ambervial/domain/medicines/shortGap';
import { MEDICINE_DEFAULTS, medicineFormSchema, UNITS } from '@ambervial/domain/schemas/medicines';
import { dateIn } from '@ambervial/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddMedicineMutation, useChangeMedicineMutation } from '../../../../api/medicines';
import { Field, FormScreen, Panes, Section, SelectInput } from '../../../../components';
import { useDevice } from '../../../../hooks/useDevice';
import { useFormat } from '../../../../hooks/useFormat';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { askToRemind } from '../../../../reminders/keepReminders';
import { toast } from '../../../../utils/toast';
import ScheduleFields from './ScheduleFields';
import ShortGapDialog from './ShortGapDialog';

const BLANK = {
  ...MEDICINE_DEFAULTS,
  name: '',
  strength: '',
  dose: '',
  stockCount: '',
  times: ['08:00'],
  everyDays: '',
  endDate: null,
};

const MedicineForm = ({ medicine, prefill }) => {
  const { t } = useTranslation();
  const units = useOptions('medicines.unit', UNITS);
  const navigation = useNavigation();
  const device = useDevice();
  const { timeZone } = useFormat();
  const [add] = useAddMedicineMutation();
  const [change] = useChangeMedicineMutation();
  const [question, setQuestion] = useState();

  const askAboutGap = changes => {
    const edited = { ...medicine, ...changes };
    const gap = medicine && shortGap(medicine, edited, Date.now());
    return gap
      ? new Promise(onAnswer => setQuestion({ gap, endDate: edited.endDate, onAnswer })).finally(
          () => setQuestion(undefined),
        )
      : {};
  };

  const form = useSchemaForm({
    schema: medicineFormSchema,
    defaultValues: medicine ?? {
      ...BLANK,
      startDate: dateIn(Date.now(), timeZone),
      ...prefill,
    },
    onSubmit: async (values, { id, changes }) => {
      const answer = await askAboutGap(changes);
      if (!answer) {
        return;
      }
      await (medicine ? change({ ...changes, ...answer, id }) : add(values)).unwrap();
      // With times just chosen, the system's question explains itself.
      if (values.times.length > 0) {
        await askToRemind(device);
      }
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  const suffix = t(`medicines.unit.${form.watch('unit')}`);

  return (
    <FormScreen form={form} title={t(medicine ? 'medicines.edit' : 'medicines.add')}>
      <Panes compact>
        <Field
          name="name"
          autoFocus={!medicine && !prefill}
          label={t('medicines.form.name')}
          autoCorrect={false}
        />
        <Field
          name="strength"
          kind="code"
          label={t('medicines.form.strength')}
          hint={t('medicines.form.strengthHint')}
        />
      </Panes>
      <Panes compact>
        <Field as={SelectInput} name="unit" label={t('medicines.form.unit')} options={units} />
        <Field
          name="unitsPerDose"
          kind="decimal"
          suffix={suffix}
          label={t('medicines.form.unitsPerDose')}
          hint={t('medicines.form.unitsPerDoseHint')}
        />
      </Panes>
      <Field
        name="dose"
        label={t('medicines.form.dose')}
        hint={t('medicines.form.doseHint')}
        autoCapitalize="none"
      />
      <ScheduleFields />
      <Section gap={5} title={t('medicines.form.stock')}>
        <Panes compact>
          <Field
            name="stockCount"
            kind="decimal"
            suffix={suffix}
            label={t('medicines.form.stockCount')}
            hint={t('medicines.form.stockCountHint')}
          />
          {form.watch('schedule') !== 'as_needed' && (
            <Field
              name="refillThreshold"
              kind="whole"
              suffix={t('medicines.form.daysLeft')}
              label={t('medicines.form.refillThreshold')}
            />
          )}
        </Panes>
      </Section>
      {question && <ShortGapDialog {...question} />}
    </FormScreen>
  );
};

export default MedicineForm;
