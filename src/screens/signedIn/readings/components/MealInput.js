import { MEALS } from '@ambervial/domain/health/readingGroups';
import { useTranslation } from 'react-i18next';
import { ChoiceInput } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';

/** Before or after a meal. A tap on the chosen one clears it. */
const MealInput = ({ value, onChange }) => (
  <ChoiceInput
    label={useTranslation().t('health.form.meal')}
    options={useOptions('health.group', MEALS)}
    value={value}
    onChange={meal => onChange(meal === value ? null : meal)}
  />
);

export default MealInput;
