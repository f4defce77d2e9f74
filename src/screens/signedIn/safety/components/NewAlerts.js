import { useTranslation } from 'react-i18next';
import { useAnswerNewAlertsMutation } from '../../../../api/safety';
import { Section, Text } from '../../../../components';
import { useNewAlerts } from '../useNewAlerts';
import AlertList from './AlertList';

/** What has come up while an order waited. Only a pharmacist sees it. */
const NewAlerts = ({ order }) => {
  const { t } = useTranslation();
  const alerts = useNewAlerts(order);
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
