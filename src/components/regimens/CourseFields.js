import { endsWithSteps } from '@ambervial/domain/regimens/steps';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateInput from '../form/DateInput';
import Field from '../form/Field';
import Panes from '../layout/Panes';

/** A regimen's first day, and its last unless the steps decide that. */
const CourseFields = () => {
  const { t } = useTranslation();
  const [schedule, steps] = useWatch({ name: ['schedule', 'steps'] });

  return (
    <Panes compact>
      <Field as={DateInput} name="startDate" label={t('medicines.firstDay')} />
      {(schedule === 'as_needed' || !endsWithSteps({ steps })) && (
        <Field
          as={DateInput}
          clearable
          name="endDate"
          label={t('medicines.lastDay')}
          placeholder={t('medicines.form.noEnd')}
        />
      )}
    </Panes>
  );
};

export default CourseFields;
