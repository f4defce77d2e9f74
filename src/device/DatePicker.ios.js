import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

const DatePicker = ({ label, mode, value, Frame, onPick, onDismiss }) => {
  const [picked, setPicked] = useState(value);

  return (
    <Frame title={label} onDone={() => onPick(picked)} onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant="light"
        value={picked}
        onValueChange={(event, date) => setPicked(date)}
      />
    </Frame>
  );
};

export default DatePicker;
