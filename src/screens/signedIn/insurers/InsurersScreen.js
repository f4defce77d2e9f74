import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ToolButton } from '../../../components';
import InsurerDialog from './components/InsurerDialog';
import InsurerList from './components/InsurerList';

const InsurersScreen = () => {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const add = { icon: 'plus', label: t('insurers.add'), onPress: () => setAdding(true) };

  return (
    <Screen fixed title={t('insurers.title')} action={<ToolButton {...add} />}>
      <InsurerList />
      {isAdding && <InsurerDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
};

export default InsurersScreen;
