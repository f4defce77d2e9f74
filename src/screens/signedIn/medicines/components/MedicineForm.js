import { shortGap } from '@ambervial/domain/medicines/shortGap';
import { withConsequences } from '@ambervial/domain/regimens/changeRegimen';
import { countsFromStart } from '@ambervial/domain/regimens/doseDays';
import { regimenFormValues } from '@ambervial/domain/regimens/regimenFormValues';
import { MEDICINE_DEFAULTS, medicineFormSchema } from '@ambervial/domain/schemas/medicines';
import { dateIn } from '@ambervial/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddMedicineMutation, useChangeMedicineMutation } from '../../../../api/medicines';
import { Field, FormScreen, Unfold } from '../../../../components';
import CourseFields from '../../../../components/regimens/CourseFields';
import RegimenFields from '../../../../components/regimens/RegimenFields';
import { useDevice } from '../../../../hooks/useDevice';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { askToRemind } from '../../../../reminders/keepReminders';
import { toast } from '../../../../utils/toast';
import ColorInput from './ColorInput';
import DiscardDateInput from './DiscardDateInput';
import NameFields from './NameFields';
import ShortGapDialog from './ShortGapDialog';
import StockFields from './StockFields';

const BLANK = {
  ...MEDICINE_DEFAULTS,
  name: '',
  strength: '',
  dose: '',
  stockCount: '',
  refillAtDoses: 5,
  discardOn: null,
  color: null,
};

const MedicineForm = ({ medicine, prefill }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const { timeZone } = useFormat();
  const [add] = useAddMedicineMutation();
  const [change] = useChangeMedicineMutation();
  const [question, setQuestion] = useState();

  const askAboutGap = changes => {
    const edited = medicine && { ...medicine, ...withConsequences(medicine, changes) };
    const gap = edited && shortGap(medicine, edited, Date.now());
    return gap
      ? new Promise(onAnswer => setQuestion({ gap, endDate: edited.endDate, onAnswer })).finally(
          () => setQuestion(undefined),
        )
      : {};
  };

  const form = useSchemaForm({
    schema: medicineFormSchema,
    defaultValues: regimenFormValues(
      medicine ?? { ...BLANK, startDate: dateIn(Date.now(), timeZone), ...prefill },
    ),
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
  const needsFirstDay = countsFromStart({
    schedule: form.watch('schedule'),
    steps: form.watch('steps'),
  });
  const { dirtyFields } = form.formState;
  const hasOwnDates = dirtyFields.startDate || dirtyFields.endDate;

  return (
    <FormScreen form={form} title={t(medicine ? 'medicines.edit' : 'medicines.add')}>
      <NameFields suggests={!medicine && !prefill} />
      <RegimenFields />
      {needsFirstDay && <CourseFields />}
      <Field
        name="dose"
        label={t('medicines.form.dose')}
        hint={t('medicines.form.doseHint')}
        autoCapitalize="none"
      />
      <StockFields />
      <Unfold
        label={t('medicines.form.more')}
        isOpen={Boolean(medicine || (hasOwnDates && !needsFirstDay))}
      >
        {!needsFirstDay && <CourseFields />}
        <Field as={DiscardDateInput} name="discardOn" />
        <Field as={ColorInput} name="color" label={t('medicines.form.color')} />
      </Unfold>
      {question && <ShortGapDialog {...question} />}
    </FormScreen>
  );
};

export default MedicineForm;
