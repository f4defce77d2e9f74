import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panes, QueryView, Screen, Tabs, Text, ToolButton } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useOptions } from '../../../hooks/useOptions';
import ProgramList from '../programs/components/ProgramList';
import AddReadingDialog from '../readings/components/AddReadingDialog';
import UrgentBanner from '../readings/components/UrgentBanner';
import { useReadings } from '../readings/useReadings';
import HistoryButtons from './components/HistoryButtons';
import MeasurementDetail from './components/MeasurementDetail';
import SummaryDialog from './components/SummaryDialog';
import SyncDialog from './components/SyncDialog';
import TypeGrid from './components/TypeGrid';

const HealthScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const tabs = useOptions('health.tab', ['readings', 'programs']);
  const { isPhone, isWide } = useLayout();
  const { query } = useReadings();
  const [tab, setTab] = useState('readings');
  const [type, setType] = useState('bp');
  const [dialog, setDialog] = useState();
  const close = () => setDialog(undefined);

  return (
    <Screen
      title={t('common.section.Health')}
      action={
        <>
          <ToolButton icon="sync" label={t('health.sync.open')} onPress={() => setDialog('sync')} />
          <ToolButton
            icon="share-variant"
            label={t('health.share.open')}
            onPress={() => setDialog('share')}
          />
          <Button icon="plus" label={t('health.add')} onPress={() => setDialog('add')} />
        </>
      }
      tabs={<Tabs options={tabs} value={tab} onChange={setTab} />}
    >
      <UrgentBanner />
      {tab === 'programs' ? (
        <ProgramList />
      ) : (
        <QueryView query={query}>
          {() =>
            isPhone ? (
              <>
                <TypeGrid
                  onChoose={chosen => navigation.navigate('Measurement', { type: chosen })}
                />
                <HistoryButtons />
              </>
            ) : (
              <Panes weights={[1, 2]}>
                <>
                  <TypeGrid chosen={type} onChoose={setType} />
                  {isWide && <HistoryButtons />}
                </>
                <>
                  <MeasurementDetail type={type} />
                  {!isWide && <HistoryButtons />}
                </>
              </Panes>
            )
          }
        </QueryView>
      )}
      <Text variant="secondary">{t('common.notMedicalAdvice')}</Text>
      {dialog === 'add' && <AddReadingDialog type={type} onSaved={setType} onClose={close} />}
      {dialog === 'sync' && <SyncDialog onClose={close} />}
      {dialog === 'share' && <SummaryDialog onClose={close} />}
    </Screen>
  );
};

export default HealthScreen;
