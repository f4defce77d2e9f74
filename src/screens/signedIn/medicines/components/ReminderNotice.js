import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../../components';
import { useDevice } from '../../../../hooks/useDevice';
import { useOnForeground } from '../../../../hooks/useOnForeground';
import { askToRemind } from '../../../../reminders/keepReminders';

/** Says why reminders would not come, or come late, and how to put that right. */
const ReminderNotice = () => {
  const { t } = useTranslation();
  const device = useDevice();
  const { reminders } = device;
  const [permission, setPermission] = useState('granted');
  const isUnasked = permission === 'unasked';

  const check = useCallback(() => {
    reminders.permission().then(setPermission);
  }, [reminders]);
  const ask = () => askToRemind(device).then(check);
  useFocusEffect(check);
  useOnForeground(check);

  return (
    permission !== 'granted' && (
      <Banner
        tone={isUnasked ? 'info' : 'caution'}
        icon={permission === 'denied' ? 'bell-off' : 'bell'}
        title={t(`medicines.permission.${permission}.title`)}
        message={t(`medicines.permission.${permission}.message`)}
        action={
          <Button
            kind="secondary"
            label={t(isUnasked ? 'medicines.permission.turnOn' : 'common.openSettings')}
            onPress={isUnasked ? ask : reminders.openSettings}
          />
        }
      />
    )
  );
};

export default ReminderNotice;
