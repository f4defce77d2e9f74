import { useTranslation } from 'react-i18next';
import { useDeliveryQuery } from '../../../api/deliveries';
import { Card, LoadedScreen, Screen } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import DeliveryActions from './components/DeliveryActions';
import DeliveryDetail from './components/DeliveryDetail';

const DeliveryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();

  return (
    <LoadedScreen title={t('common.loading')} query={useDeliveryQuery(route.params.id)}>
      {delivery => (
        <Screen
          narrow
          title={t('deliveries.numbered', { number: delivery.number })}
          footer={can('write', 'procurement') && <DeliveryActions delivery={delivery} />}
        >
          <Card padding={6}>
            <DeliveryDetail delivery={delivery} />
          </Card>
        </Screen>
      )}
    </LoadedScreen>
  );
};

export default DeliveryScreen;
