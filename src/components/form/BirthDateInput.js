import { birthDatesOf } from '@ambervial/domain/patients/birthDates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import Chips from '../controls/Chips';
import Column from '../layout/Column';
import TextInput from './TextInput';

/** A birth date is typed, since a calendar is decades away from it. Until it is one date, the form holds the text. */
const BirthDateInput = ({ value, onChange, error, ...input }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [typed, setTyped] = useState(() => (value ? format.date(value) : ''));
  const dates = birthDatesOf(typed, today);
  const question = dates.length > 1 && t('patients.whichDate');

  const type = text => {
    const meant = birthDatesOf(text, today);
    setTyped(text);
    onChange(meant.length === 1 ? meant[0] : text);
  };

  return (
    <Column gap={2}>
      <TextInput
        {...input}
        kind="code"
        value={typed}
        onChange={type}
        error={error && (question || error)}
        hint={question || (dates[0] ? format.date(dates[0]) : t('patients.dobHint'))}
      />
      {question && (
        <Chips
          label={question}
          options={dates.map(date => ({ value: date, label: format.date(date) }))}
          onChange={date => type(format.date(date))}
        />
      )}
    </Column>
  );
};

export default BirthDateInput;
