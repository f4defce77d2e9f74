import { MOST_TIMES } from '@ambervial/domain/schemas/medicines';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Column, DateInput, FieldNote, Row } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';

const USUAL_TIMES = ['08:00', '20:00', '13:00', '22:00', '18:00'];

const TimesInput = ({ value: times, onChange, error }) => {
  const { scaled } = useLayout();
  const { t } = useTranslation();
  const suggested = USUAL_TIMES.find(time => !times.includes(time)) ?? '12:00';

  return (
    <Column gap={1}>
      <Row wrap gap={4}>
        {times.map((time, index) => (
          <View key={index} style={{ minWidth: scaled(208) }}>
            <DateInput
              clearable
              mode="time"
              label={t('medicines.form.time', { number: index + 1 })}
              value={time}
              onChange={picked => onChange(times.with(index, picked).filter(Boolean))}
            />
          </View>
        ))}
        {times.length < MOST_TIMES && (
          <Button
            kind="link"
            icon="plus"
            label={t('medicines.form.addTime')}
            onPress={() => onChange([...times, suggested])}
          />
        )}
      </Row>
      <FieldNote error={error} hint={t('medicines.form.timesHint')} />
    </Column>
  );
};

export default TimesInput;
