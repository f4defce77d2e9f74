import { DateTime } from 'luxon';
import { useState } from 'react';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};
const IN_UTC = { zone: 'utc' };
const STYLE = { padding: 14, font: '20px Lato-Regular' };

const DatePicker = ({ label, mode, value, Frame, onPick, onDismiss }) => {
  const { type, pattern } = INPUTS[mode];
  const [typed, setTyped] = useState(DateTime.fromJSDate(value, IN_UTC).toFormat(pattern));

  return (
    <Frame
      title={label}
      onDone={() => (typed ? onPick(DateTime.fromISO(typed, IN_UTC).toJSDate()) : onDismiss())}
      onClose={onDismiss}
    >
      <input
        aria-label={label}
        type={type}
        value={typed}
        onChange={event => setTyped(event.target.value)}
        style={STYLE}
      />
    </Frame>
  );
};

export default DatePicker;
