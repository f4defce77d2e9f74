import { LOCALES } from '@ambervial/domain/format';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const DatePicker = ({ label, mode, value, Frame, onPick, onDismiss }) => {
  const { i18n } = useTranslation();
  const [picked, setPicked] = useState(value);

  return (
    <Frame title={label} onDone={() => onPick(picked)} onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        timeZoneName="UTC"
        display="spinner"
        themeVariant="light"
        locale={LOCALES[i18n.resolvedLanguage]}
        style={styles.wheels}
        value={picked}
        onValueChange={(event, date) => setPicked(date)}
      />
    </Frame>
  );
};

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});

export default DatePicker;
