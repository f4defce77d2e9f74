import { useTranslation } from 'react-i18next';
import { ProgressBar, Row, Text } from '../../../../components';
import { describeFill } from '../../../../components/orders/describeFill';
import { useFormat } from '../../../../hooks/useFormat';
import FigureCard from './FigureCard';

const FillRateCard = ({ fillRate, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return fillRate.share === null ? (
    <FigureCard name="fillRate">
      <Text>{t('analytics.fillRate.none')}</Text>
    </FigureCard>
  ) : (
    <FigureCard name="fillRate" onOpen={onOpen}>
      <Row wrap>
        <Text variant="figure">{format.percent(fillRate.share, 1)}</Text>
        <Text tone="muted">{describeFill(fillRate, t)}</Text>
      </Row>
      <ProgressBar label={t('analytics.fillRate.title')} share={fillRate.share} />
    </FigureCard>
  );
};

export default FillRateCard;
