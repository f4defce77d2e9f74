import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';
import DifferenceBadge from '../../../../components/cash/DifferenceBadge';

const ShiftBadge = ({ shift }) => {
  const { t } = useTranslation();
  return shift.endedAt ? (
    <DifferenceBadge diff={shift.diff} />
  ) : (
    <Badge tone="info" label={t('shifts.open')} />
  );
};

export default ShiftBadge;
