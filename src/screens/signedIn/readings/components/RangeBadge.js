import { outOfRange } from '@ambervial/domain/health/thresholds';
import { comesFirst } from '@ambervial/domain/health/urgency';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const RangeBadge = ({ reading }) => {
  const { t } = useTranslation();
  const side = outOfRange(reading);

  return (
    side && (
      <Badge tone={comesFirst(reading) ? 'danger' : 'caution'} label={t(`health.side.${side}`)} />
    )
  );
};

export default RangeBadge;
