import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePatientQuery } from '../../../api/patients';
import {
  BranchPicker,
  EmptyState,
  QueryView,
  Screen,
  SplitView,
  ToolButton,
} from '../../../components';
import { useSearch } from '../../../hooks/useSearch';
import { useWorkspace } from '../../../hooks/useWorkspace';
import OwingsTab from '../owings/OwingsTab';
import OwnPairsTab from '../safety/OwnPairsTab';
import PatientDialog from './components/PatientDialog';
import PatientFinder from './components/PatientFinder';
import PatientRecord from './components/PatientRecord';
import PatientsTabs from './components/PatientsTabs';
import UsesAppBadge from './components/UsesAppBadge';

const PatientsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [q, search] = useSearch();
  const [isAdding, setAdding] = useState(false);
  const openId = route.params?.openId;
  const record = usePatientQuery(openId, { skip: !openId });
  // A record that has been erased must not stay on screen as the last answer.
  const patient = record.error?.status === 404 ? undefined : record.currentData;

  const open = chosen => {
    Keyboard.dismiss();
    navigation.setParams({ openId: chosen?.id });
  };

  const tab = route.params?.tab ?? 'records';
  const tabs = (
    <PatientsTabs value={tab} onChange={chosen => navigation.setParams({ tab: chosen })} />
  );

  if (tab === 'pairs') {
    return (
      <Screen fixed title={t('patients.title')} tabs={tabs}>
        <OwnPairsTab />
      </Screen>
    );
  }
  if (tab === 'owings') {
    return (
      <Screen fixed title={t('patients.title')} badge={<BranchPicker />} tabs={tabs}>
        <OwingsTab />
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
      <SplitView
        detailWidth="60%"
        detailTitle={patient?.fullName ?? t('patients.title')}
        detailAction={patient && <UsesAppBadge patient={patient} />}
        detail={
          openId && (
            <QueryView query={{ ...record, currentData: patient }}>
              {() => <PatientRecord key={openId} patient={patient} />}
            </QueryView>
          )
        }
        placeholder={
          <EmptyState
            icon="card-account-details-outline"
            title={t('patients.noneOpen')}
            message={t('patients.noneOpenHint')}
          />
        }
        onClose={() => open(undefined)}
      >
        <PatientFinder {...{ q, search }} selectedId={patient?.id ?? openId} onPress={open} />
      </SplitView>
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
