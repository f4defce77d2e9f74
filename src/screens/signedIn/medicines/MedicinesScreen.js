import { isCurrent } from '@ambervial/domain/medicines/schedule';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryView, Row, Screen, Tabs, ToolButton } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { useOptions } from '../../../hooks/useOptions';
import DoseHistory from './components/DoseHistory';
import MedicineList from './components/MedicineList';
import PrescriptionList from './components/PrescriptionList';
import PrintListButton from './components/PrintListButton';
import { useMedicines } from './useMedicines';

const TABS = ['current', 'prescriptions', 'past', 'history'];

const MedicinesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const tabs = useOptions('medicines.tab', TABS);
  const now = useNow();
  const { medicines, query } = useMedicines();
  const tab = route.params?.tab ?? 'current';
  const setTab = next => navigation.setParams({ tab: next });
  const listed = medicines.filter(medicine => isCurrent(medicine, now) === (tab === 'current'));

  const add = () => {
    setTab('current');
    navigation.navigate('MedicineForm');
  };
  const isBare = query.isSuccess && tab === 'current' && listed.length === 0;
  const addButton = { icon: 'plus', label: t('medicines.add'), onPress: add };

  const renderTab = () => {
    if (tab === 'prescriptions') {
      return <PrescriptionList />;
    }
    if (tab === 'history') {
      return <DoseHistory now={now} />;
    }
    return listed.length > 0 ? (
      <MedicineList key={tab} medicines={listed} now={now} />
    ) : (
      <EmptyState
        icon="medication"
        title={t(`medicines.empty.${tab}.title`)}
        message={t(`medicines.empty.${tab}.message`)}
        action={isBare && <Button {...addButton} />}
      />
    );
  };

  return (
    <Screen
      fixed={['current', 'past'].includes(tab)}
      title={t('common.section.Medicines')}
      action={
        !isBare && (
          <Row wrap>
            {medicines.some(medicine => isCurrent(medicine, now)) && <PrintListButton />}
            <ToolButton {...addButton} />
          </Row>
        )
      }
      tabs={<Tabs options={tabs} value={tab} onChange={setTab} />}
    >
      <QueryView query={query} staleMessage={t('medicines.stale')}>
        {renderTab}
      </QueryView>
    </Screen>
  );
};

export default MedicinesScreen;
