import { useTranslation } from 'react-i18next';
import { Banner, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { describeAlert } from '../describeAlert';
import { SEVERITY_LOOKS } from '../severityLooks';

/** `named` says which product it is about, for a list that mixes several. */
const AlertBanner = ({ alert, named, action }) => {
  const { t } = useTranslation();
  const { title, message } = describeAlert(alert, t, useFormat());

  return (
    <Banner
      {...SEVERITY_LOOKS[alert.severity]}
      title={named && alert.name ? `${alert.name} · ${title}` : title}
      action={action}
    >
      <Text variant="secondary" tone="plain">
        {message}
      </Text>
      {alert.reason && (
        <Text bold variant="secondary" tone="plain">
          {t('checks.reasonGiven', { reason: alert.reason })}
        </Text>
      )}
    </Banner>
  );
};

export default AlertBanner;
