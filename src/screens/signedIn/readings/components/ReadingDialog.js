import { checkReading } from '@ambervial/domain/health/checkReading';
import { isRunningDay } from '@ambervial/domain/health/deviceRecords';
import {
  MEASUREMENT_TYPES,
  MEASUREMENTS,
  unitFor,
} from '@ambervial/domain/health/measurementTypes';
import { readingSchema } from '@ambervial/domain/schemas/health';
import { COUNTER_TYPES } from '@ambervial/domain/schemas/patientReadings';
import { useState } from 'react';
import {
  Banner,
  ChoiceInput,
  DateInput,
  Field,
  FormDialog,
  Panes,
  Text,
} from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useReadingWords } from '../useReadingWords';
import MealInput from './MealInput';

/**
 * The form for a new `reading` or a saved one, which keeps its type and the unit that it was entered in.
 * `atCounter`, a pharmacist fills it in for a patient.
 */
const ReadingDialog = ({ title, reading, atCounter, onSave, onClose, children }) => {
  const { t, unitName } = useReadingWords();
  const { profile } = useWorkspace();
  const today = useToday();
  const types = useOptions('health.type', atCounter ? COUNTER_TYPES : MEASUREMENT_TYPES);
  const [isExtreme, setExtreme] = useState(false);
  const form = useSchemaForm({
    schema: readingSchema,
    defaultValues: reading,
    onSubmit: async (values, details) => {
      try {
        await onSave(checkReading({ ...values, unit }, Date.now()), details);
        onClose();
      } catch (error) {
        setExtreme(Boolean(error.details?.urgent));
        throw error;
      }
    },
  });
  const type = form.watch('type');
  const unit = reading.unit ?? unitFor(type, profile);
  const input = {
    kind: MEASUREMENTS[type].places > 0 ? 'decimal' : 'whole',
    suffix: unitName(unit),
  };

  const changeType = next => {
    form.reset({ ...form.getValues(), type: next, value1: '', value2: '', pulse: '', meal: null });
    setExtreme(false);
  };

  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      {!reading.id && (
        <ChoiceInput
          label={t('health.form.type')}
          options={types}
          value={type}
          onChange={next => next !== type && changeType(next)}
        />
      )}
      {type === 'bp' ? (
        <Panes compact>
          <Field
            {...input}
            autoFocus={!reading.id}
            name="value1"
            label={t('health.systolic')}
            hint={t('health.form.upper')}
          />
          <Field
            {...input}
            submits
            name="value2"
            label={t('health.diastolic')}
            hint={t('health.form.lower')}
          />
        </Panes>
      ) : (
        <Field
          {...input}
          submits
          name="value1"
          label={t(`health.type.${type}`)}
          hint={reading.source === 'device' ? undefined : t(`health.about.${type}`)}
        />
      )}
      {isExtreme && (
        <Banner
          tone="danger"
          title={!atCounter && t('health.urgent.ifRight', { context: type })}
          message={t(atCounter ? 'sharing.counter.extreme' : 'health.urgent.advice', {
            context: type,
          })}
        />
      )}
      {isRunningDay(reading, today) && (
        <Text variant="secondary">{t('health.reading.editRunning')}</Text>
      )}
      {type === 'glucose' && <Field as={MealInput} name="meal" />}
      <Panes compact>
        {type === 'bp' && (
          <Field
            submits
            kind="whole"
            name="pulse"
            label={t('health.form.pulse')}
            suffix={unitName('bpm')}
          />
        )}
        <Field as={DateInput} mode="datetime" name="takenAt" label={t('health.form.takenAt')} />
      </Panes>
      {!atCounter && <Field submits name="note" label={t('health.form.note')} />}
      {children}
    </FormDialog>
  );
};

export default ReadingDialog;
