import { useTranslation } from 'react-i18next';
import { useAnswerNewAlertsMutation, useNewAlertsQuery } from '../../../../api/safety';
import { Section, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import AlertList from './AlertList';

/** What has come up while an order waited. Only a pharmacist sees it. */
const NewAlerts = ({ order }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const skip = order.status !== 'ready' || !order.patientId || !can('write', 'patients');
  const { currentData: alerts = [] } = useNewAlertsQuery(order.id, { skip });
  const [answer] = useAnswerNewAlertsMutation();
  const giveReason = ({ key }, reason) =>
    answer({ orderId: order.id, overrides: [{ key, reason }] }).unwrap();

  return (
    alerts.length > 0 && (
      <Section title={t('checks.newAlerts')}>
        <Text variant="secondary">{t('checks.newAlertsHint')}</Text>
        <AlertList checks={{ alerts, giveReason }} />
      </Section>
    )
  );
};

export default NewAlerts;
