import { hasUnitsByTime } from '@ambervial/domain/regimens/amounts';
import { furtherTime, USUAL_TIMES } from '@ambervial/domain/regimens/usualTimes';
import { MOST_TIMES } from '@ambervial/domain/schemas/regimens';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { useOptions } from '../../hooks/useOptions';
import { toast } from '../../utils/toast';
import Button from '../controls/Button';
import BesideField from '../form/BesideField';
import ChoiceInput from '../form/ChoiceInput';
import DateInput from '../form/DateInput';
import FieldNote from '../form/FieldNote';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AmountInput from './AmountInput';

/** A regimen's `times`, each above its own amount if they have one. */
const TimesFields = () => {
  const { scaled } = useLayout();
  const { t } = useTranslation();
  const usual = useOptions('medicines.usualTimes', Object.keys(USUAL_TIMES));
  const { field, fieldState } = useController({ name: 'times' });
  const amounts = useController({ name: 'unitsByTime' });
  const [times, unitsByTime] = [field.value, amounts.field.value];
  const hasAmounts = hasUnitsByTime({ unitsByTime });

  /** Each of `next` takes the amount of the time in its place among `formerly`. */
  const setTimes = (next, formerly = next) => {
    field.onChange(next);
    if (hasAmounts) {
      amounts.field.onChange(
        Object.fromEntries(next.map((time, index) => [time, unitsByTime[formerly[index]] ?? ''])),
      );
    }
  };
  const move = (index, picked) => {
    const others = times.toSpliced(index, 1);
    if (others.includes(picked)) {
      toast(t('medicines.form.timeTaken', { time: picked }), { isError: true });
    } else if (picked) {
      setTimes(times.with(index, picked), times);
    } else {
      setTimes(others);
    }
  };

  return (
    <Column gap={5}>
      <ChoiceInput
        label={t('medicines.form.times')}
        options={usual}
        value={Object.keys(USUAL_TIMES).find(name => String(USUAL_TIMES[name]) === String(times))}
        onChange={name => setTimes(USUAL_TIMES[name])}
      />
      <Column gap={1}>
        <Row wrap gap={4} align="flex-start">
          {times.map((time, index) => (
            <Column key={index} gap={5} style={{ width: scaled(208) }}>
              <DateInput
                clearable={times.length > 1}
                mode="time"
                label={t('medicines.form.time', { number: index + 1 })}
                value={time}
                onChange={picked => move(index, picked)}
              />
              {hasAmounts && (
                <AmountInput
                  autoFocus={index === 0 && unitsByTime[time] === ''}
                  label={t('medicines.form.doseAt', { time })}
                  value={unitsByTime[time]}
                  error={amounts.fieldState.error?.[time]?.message}
                  onChange={units => amounts.field.onChange({ ...unitsByTime, [time]: units })}
                />
              )}
            </Column>
          ))}
          {times.length < MOST_TIMES && (
            <BesideField>
              <Button
                kind="link"
                icon="plus"
                label={t('medicines.form.addTime')}
                onPress={() => setTimes([...times, furtherTime(times)])}
              />
            </BesideField>
          )}
        </Row>
        <FieldNote error={fieldState.error?.message ?? amounts.fieldState.error?.message} />
      </Column>
    </Column>
  );
};

export default TimesFields;
