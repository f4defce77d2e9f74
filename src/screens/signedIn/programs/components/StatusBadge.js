import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const TONES = {
  no_readings: 'muted',
  no_flag: 'muted',
  above: 'caution',
  discuss: 'caution',
  behind: 'caution',
};

const StatusBadge = ({ status }) => {
  const { t } = useTranslation();

  return <Badge tone={TONES[status] ?? 'good'} label={t(`health.status.${status}`)} />;
};

export default StatusBadge;
