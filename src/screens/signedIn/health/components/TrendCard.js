import { unitFor } from '@ambervial/domain/health/measurementTypes';
import { TREND_DAYS, trendOf } from '@ambervial/domain/health/trends';
import { targetLines } from '@ambervial/domain/programs/targetLines';
import { lastDays } from '@ambervial/domain/time';
import { useState } from 'react';
import { useLongTrendQuery } from '../../../../api/health';
import { Card, Column, QueryView, Row, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { usePrograms } from '../../programs/usePrograms';
import Figure from '../../readings/components/Figure';
import PeriodChips from '../../readings/components/PeriodChips';
import TrendFigures from '../../readings/components/TrendFigures';
import { describeLatest } from '../../readings/describeLatest';
import { useReadings } from '../../readings/useReadings';
import { useReadingWords } from '../../readings/useReadingWords';

const TrendCard = ({ type }) => {
  const words = useReadingWords();
  const { t } = words;
  const { byType, today } = useReadings();
  const unit = unitFor(type, useWorkspace().profile);
  const [dayCount, setDayCount] = useState(30);
  const period = dayCount && lastDays(dayCount, today);
  const isOnTablet = TREND_DAYS.includes(dayCount);
  const longTrend = useLongTrendQuery({ type, from: period?.from }, { skip: isOnTablet });
  const latest = describeLatest(byType[type], words);
  const targets = targetLines(type, unit, usePrograms().active);

  return (
    <Card>
      <Row wrap justify="space-between" align="flex-start">
        <Column gap={0}>
          <Text variant="secondary">
            {t('health.latest', { name: t(`health.type.${type}`), when: latest.when })}
          </Text>
          <Figure value={latest.value} caption={words.unit(type)} />
        </Column>
        <PeriodChips value={dayCount} onChange={setDayCount} />
      </Row>
      {isOnTablet ? (
        <TrendFigures
          {...{ type, period, targets }}
          trend={trendOf(type, byType[type].days, { ...period, unit })}
        />
      ) : (
        <QueryView query={longTrend}>
          {data => <TrendFigures {...{ type, targets }} {...data} />}
        </QueryView>
      )}
    </Card>
  );
};

export default TrendCard;
