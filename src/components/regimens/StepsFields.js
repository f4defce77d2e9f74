import { datedSteps } from '@ambervial/domain/regimens/steps';
import { MOST_STEPS, numberOfDays } from '@ambervial/domain/schemas/regimens';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import BesideField from '../form/BesideField';
import FieldNote from '../form/FieldNote';
import NumberInput from '../form/NumberInput';
import Column from '../layout/Column';
import Panes from '../layout/Panes';
import Row from '../layout/Row';
import AmountInput from './AmountInput';

/** A taper's `steps`, each with the dates that it comes to. */
const StepsFields = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const startDate = useWatch({ name: 'startDate' });
  const {
    field: { value: steps, onChange },
    fieldState: { error },
  } = useController({ name: 'steps' });
  const dated = datedSteps({
    startDate,
    steps: steps.map(({ days }) => ({ days: numberOfDays.safeParse(days).data })),
  });

  const inputOf = (index, name) => ({
    value: steps[index][name],
    error: error?.[index]?.[name]?.message,
    onChange: value => onChange(steps.with(index, { ...steps[index], [name]: value })),
  });

  return (
    <Column gap={5}>
      {dated.map(({ number, from, to }, index) => (
        <Row key={number} gap={1} align="flex-start">
          <Column grow>
            <Panes compact>
              <AmountInput
                autoFocus={steps[index].unitsPerDose === ''}
                label={t('medicines.form.stepDose', { number })}
                {...inputOf(index, 'unitsPerDose')}
              />
              <NumberInput
                selectTextOnFocus
                kind="whole"
                label={t('medicines.form.stepDays', { number })}
                hint={
                  to
                    ? format.period({ from, to })
                    : t('medicines.form.stepGoesOn', { date: format.date(from) })
                }
                {...inputOf(index, 'days')}
              />
            </Panes>
          </Column>
          <BesideField>
            <IconButton
              icon="close"
              tone="muted"
              label={t('medicines.form.removeStep', { number })}
              onPress={() => onChange(steps.toSpliced(index, 1))}
            />
          </BesideField>
        </Row>
      ))}
      <FieldNote error={error?.message} />
      {steps.length < MOST_STEPS && (
        <Row>
          <Button
            kind="link"
            icon="plus"
            label={t('medicines.form.addStep')}
            onPress={() => onChange([...steps, { days: steps.at(-1).days, unitsPerDose: '' }])}
          />
        </Row>
      )}
    </Column>
  );
};

export default StepsFields;
