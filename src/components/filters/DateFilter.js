import Button from '../controls/Button';
import DateInput from '../form/DateInput';

const DateButton = ({ label, shown, icon, onOpen }) => (
  <Button kind="secondary" icon={icon} label={`${label} ${shown}`} onPress={onOpen} />
);

/** A date for a FilterBar. `label` leads up to it, as "Expiring by" does. */
const DateFilter = props => <DateInput {...props} Opener={DateButton} />;

export default DateFilter;
