import { countIn } from '@ambervial/domain/prescriptions/changeItem';
import { describeDirections } from '@ambervial/domain/prescriptions/describeDirections';
import {
  scheduleOfTiming,
  startingDoseOf,
  timingOf,
  unitOfProduct,
  USUAL_TIMINGS,
} from '@ambervial/domain/prescriptions/usualDirections';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { hasSteps } from '@ambervial/domain/regimens/amounts';
import { regimenFormValues } from '@ambervial/domain/regimens/regimenFormValues';
import { directionsFormSchema } from '@ambervial/domain/schemas/prescriptionForms';
import { useTranslation } from 'react-i18next';
import { Banner, ChoiceInput, Field, FormDialog } from '../../../../components';
import RegimenFields from '../../../../components/regimens/RegimenFields';
import { useFormat } from '../../../../hooks/useFormat';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import DoseFields from './DoseFields';

const TIMINGS = [...USUAL_TIMINGS, 'other', 'words'];
const USUAL_COURSES = [3, 5, 7, 10, 14];

/** Gives `onDone` an item's `{regimen, courseDays, directions}`. */
const DirectionsDialog = ({ item, product, onDone, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const startDate = useToday();
  const timings = useOptions('dispensing.timing', TIMINGS);
  const unit = unitOfProduct(product);
  const courseDays = item.isCourse ? countIn(item.daysSupply) : null;
  const form = useSchemaForm({
    schema: directionsFormSchema,
    defaultValues: {
      ...regimenFormValues({
        unit,
        unitsPerDose: startingDoseOf(unit),
        ...item.regimen,
        startDate,
      }),
      timing: timingOf(item.regimen),
      courseDays,
      directions: item.directions ?? '',
    },
    onSubmit: directions => {
      onDone(directions);
      onClose();
    },
  });
  const values = form.watch();
  const { timing } = values;
  const { data: read } = directionsFormSchema.safeParse(values);
  const lengths = [...new Set([null, ...USUAL_COURSES, courseDays])].map(count => ({
    value: count,
    label: count ? t('dispensing.directions.days', { count }) : t('dispensing.directions.ongoing'),
  }));

  // "Other" goes on from the usual timing that was chosen last.
  const chooseTiming = next => {
    form.setValue('timing', next, { shouldDirty: true });
    form.clearErrors();
    if (USUAL_TIMINGS.includes(next)) {
      Object.entries(scheduleOfTiming(next)).forEach(entry => form.setValue(...entry));
    }
  };

  return (
    <FormDialog
      wide
      form={form}
      title={productLabel(product)}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <Field
        as={ChoiceInput}
        name="timing"
        label={t('dispensing.directions.when')}
        options={timings}
        onChange={chooseTiming}
      />
      {USUAL_TIMINGS.includes(timing) && <DoseFields />}
      {timing === 'other' && <RegimenFields />}
      {timing !== 'words' && !hasSteps(values) && (
        <Field
          as={ChoiceInput}
          name="courseDays"
          label={t('dispensing.directions.length')}
          options={lengths}
        />
      )}
      <Field
        submits
        name="directions"
        autoCapitalize="none"
        label={t('dispensing.directions.words')}
        hint={t('dispensing.directions.wordsHint')}
      />
      {read?.regimen && (
        <Banner
          tone="muted"
          icon="label-outline"
          title={describeDirections(
            { ...read, isCourse: true, daysSupply: read.courseDays },
            t,
            format,
          )}
        />
      )}
    </FormDialog>
  );
};

export default DirectionsDialog;
