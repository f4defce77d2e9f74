import { useTranslation } from 'react-i18next';
import { Chips } from '../../components';

/** The names on the lock, each always in the same place. Namesakes are told apart by their emails. */
const NamePicker = ({ people, value, onChange }) => {
  const { t } = useTranslation();
  const isShared = name => people.filter(person => person.name === name).length > 1;
  const options = people
    .map(({ profileId, name, email }) => ({
      value: profileId,
      label: isShared(name) ? `${name} (${email})` : name,
      icon: 'account-circle',
    }))
    .sort((one, other) => one.label.localeCompare(other.label));

  return <Chips fill label={t('workspaces.lock.who')} {...{ options, value, onChange }} />;
};

export default NamePicker;
