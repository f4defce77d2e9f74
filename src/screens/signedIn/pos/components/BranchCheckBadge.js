import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const TONES = { checking: 'muted', verified: 'good', blocked: 'danger' };

const BranchCheckBadge = ({ isOn, hasFix, isBlocked }) => {
  const { t } = useTranslation();
  const outcome = isBlocked ? 'blocked' : 'verified';
  const status = hasFix ? outcome : 'checking';

  return isOn && <Badge tone={TONES[status]} label={t(`pos.branchCheck.${status}`)} />;
};

export default BranchCheckBadge;
