import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, WelcomeFrame } from '../../components';
import { useSession } from '../../hooks/useSession';
import ColleagueUnlock from './ColleagueUnlock';
import { lockMessage } from './lockMessage';
import NamePicker from './NamePicker';
import { useColleagues } from './useColleagues';

/** The lock while colleagues wait and nobody's session is open. */
const ColleaguesLock = ({ onSomeoneElse }) => {
  const { t } = useTranslation();
  const { begin } = useSession();
  const [chosenId, setChosenId] = useState();
  const { colleagues, chosen } = useColleagues(chosenId);

  return (
    <WelcomeFrame
      title={t('workspaces.lock.title')}
      message={
        chosen ? lockMessage(chosen, 'workspaces.lock.waiting', t) : t('workspaces.lock.chooseName')
      }
    >
      <NamePicker people={colleagues} value={chosenId} onChange={setChosenId} />
      {chosen && <ColleagueUnlock key={chosenId} colleague={chosen} onUnlock={begin} />}
      <Button
        kind="link"
        icon="account-plus"
        label={t('workspaces.lock.someoneElse')}
        onPress={onSomeoneElse}
      />
    </WelcomeFrame>
  );
};

export default ColleaguesLock;
