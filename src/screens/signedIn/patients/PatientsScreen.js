import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePatientQuery } from '../../../api/patients';
import { BranchPicker, Screen, ToolButton } from '../../../components';
import { useSearch } from '../../../hooks/useSearch';
import { useWorkspace } from '../../../hooks/useWorkspace';
import OwingsTab from '../owings/OwingsTab';
import OwnPairsTab from '../safety/OwnPairsTab';
import PatientDialog from './components/PatientDialog';
import PatientFinder from './components/PatientFinder';
import PatientsTabs from './components/PatientsTabs';
import RecordSplitView from './components/RecordSplitView';
import FollowUpTab from './followUp/FollowUpTab';
import ProgramFiguresTab from './followUp/ProgramFiguresTab';

const TABS_OF_A_BRANCH = ['followUp', 'owings'];

const PatientsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [q, search] = useSearch();
  const [isAdding, setAdding] = useState(false);
  const openId = route.params?.openId;
  // After a merge, the open id leads to another record.
  const patient = usePatientQuery(openId, { skip: !openId }).currentData;

  const open = chosen => {
    Keyboard.dismiss();
    navigation.setParams({ openId: chosen?.id });
  };

  const tab = route.params?.tab ?? 'records';
  const tabs = (
    <PatientsTabs value={tab} onChange={chosen => navigation.setParams({ tab: chosen })} />
  );

  const otherTab = {
    followUp: <FollowUpTab openId={patient?.id ?? openId} onOpen={open} />,
    owings: <OwingsTab />,
    programs: <ProgramFiguresTab />,
    pairs: <OwnPairsTab />,
  }[tab];

  if (otherTab) {
    return (
      <Screen
        fixed
        title={t('patients.title')}
        badge={TABS_OF_A_BRANCH.includes(tab) && <BranchPicker />}
        tabs={tabs}
      >
        {otherTab}
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      title={t('patients.title')}
      tabs={tabs}
      action={
        can('write', 'patients') && (
          <>
            <ToolButton
              icon="file-upload"
              label={t('patients.import.open')}
              onPress={() => navigation.navigate('PatientImport')}
            />
            <ToolButton icon="plus" label={t('patients.add')} onPress={() => setAdding(true)} />
          </>
        )
      }
    >
      <RecordSplitView
        openId={openId}
        hint={t('patients.noneOpenHint')}
        onClose={() => open(undefined)}
      >
        <PatientFinder {...{ q, search }} selectedId={patient?.id ?? openId} onPress={open} />
      </RecordSplitView>
      {isAdding && (
        <PatientDialog
          searched={search.value.trim()}
          onChosen={open}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
};

export default PatientsScreen;
