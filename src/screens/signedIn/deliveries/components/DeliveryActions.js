import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import CancelDeliveryDialog from './CancelDeliveryDialog';

const DeliveryActions = ({ delivery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [cancelling, setCancelling] = useState();

  return (
    <>
      {delivery.status !== 'cancelled' && (
        <Button
          kind="link"
          label={t('deliveries.cancel.open')}
          onPress={() => setCancelling(delivery)}
        />
      )}
      <Button
        kind="secondary"
        icon="pencil"
        label={t('deliveries.correction.open')}
        onPress={() => navigation.navigate('CorrectDelivery', { id: delivery.id })}
      />
      {cancelling && (
        <CancelDeliveryDialog delivery={cancelling} onClose={() => setCancelling(undefined)} />
      )}
    </>
  );
};

export default DeliveryActions;
