import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Card, Toggle } from '../../../../components';
import { namesAllowed } from '../../../../redux/slices/remindersSlice';

const ReminderNaming = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showsNames = useSelector(state => state.reminders.showsNames);

  return (
    <Card>
      <Toggle
        label={t('medicines.reminder.naming.label')}
        hint={t('medicines.reminder.naming.hint')}
        value={showsNames}
        onChange={value => dispatch(namesAllowed(value))}
      />
    </Card>
  );
};

export default ReminderNaming;
