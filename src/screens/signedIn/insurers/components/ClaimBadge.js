import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const TONES = { waiting: 'caution', answered: 'good', cancelled: 'muted' };

const ClaimBadge = ({ claim: { status } }) => {
  const { t } = useTranslation();

  return <Badge tone={TONES[status]} label={t(`insurers.claim.status.${status}`)} />;
};

export default ClaimBadge;
