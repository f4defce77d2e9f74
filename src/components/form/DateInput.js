import { inZone } from '@ambervial/domain/time';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import { useFormat } from '../../hooks/useFormat';
import Button from '../controls/Button';
import Dialog from '../modals/Dialog';
import PickerInput from './PickerInput';

const MODES = {
  date: {
    icon: 'calendar-blank',
    write: time => time.toISODate(),
    show: (format, value) => format.date(value),
  },
  time: {
    icon: 'clock-outline',
    write: time => time.toFormat('HH:mm'),
    show: (format, value) => value,
  },
  datetime: {
    icon: 'calendar',
    write: time => time.toUTC().toISO(),
    show: (format, value) => format.dateTime(value),
  },
};

// Pickers show a Date's time in UTC, so the wall-clock time is carried across from the workspace's zone and back.
// The device's zone would not do: when it changes, a picker follows and Hermes's Date does not.
const toPicker = time => time.setZone('utc', { keepLocalTime: true }).toJSDate();
const fromPicker = (date, zone) =>
  DateTime.fromJSDate(date, { zone: 'utc' }).setZone(zone, { keepLocalTime: true });

/** For platforms whose picker has no dialog of its own. */
const PickerDialog = ({ title, onDone, onClose, children }) => {
  const { t } = useTranslation();

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      {children}
    </Dialog>
  );
};

/** The value is YYYY-MM-DD in `date` mode, HH:mm in `time` mode and an ISO instant in `datetime` mode. */
const DateInput = ({
  mode = 'date',
  value,
  onChange,
  clearable,
  Opener = PickerInput,
  ...input
}) => {
  const { DatePicker } = useDevice();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const { icon, write, show } = MODES[mode];
  const zone = format.timeZone;

  const pick = date => {
    setOpen(false);
    onChange(write(fromPicker(date, zone)));
  };

  return (
    <>
      <Opener
        {...input}
        icon={icon}
        shown={value && show(format, value)}
        onOpen={() => setOpen(true)}
        onClear={clearable && (() => onChange(null))}
      />
      {isOpen && (
        <DatePicker
          label={input.label}
          mode={mode}
          value={toPicker(value ? DateTime.fromISO(value, { zone }) : inZone(Date.now(), zone))}
          Frame={PickerDialog}
          onPick={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default DateInput;
