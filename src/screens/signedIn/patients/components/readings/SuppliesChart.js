import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FigureRow, Section, Text } from '../../../../../components';
import { useFormat } from '../../../../../hooks/useFormat';
import TrendFigures from '../../../readings/components/TrendFigures';

const LISTED_DATES = 6;

const datesOf = supplies => [...new Set(supplies.map(supply => supply.on))];

/** The person's own chart with a mark at each supply. A medicine that has no bearing on it can be unticked. */
const SuppliesChart = ({ type, chart: { trend, period, targets, supplies } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [unticked, setUnticked] = useState({});
  const names = new Map(supplies.map(({ productId, name }) => [productId, name]));
  const marks = {
    label: t('sharing.record.supplied'),
    xs: datesOf(supplies.filter(({ productId }) => !unticked[productId])),
  };

  const describe = productId => {
    const dates = datesOf(supplies.filter(supply => supply.productId === productId));
    const latest = dates.slice(-LISTED_DATES).map(date => format.date(date));
    return (dates.length > LISTED_DATES ? ['…', ...latest] : latest).join(' · ');
  };

  return (
    <>
      <TrendFigures {...{ type, trend, period, targets, marks }} />
      <Section gap={1} title={t('sharing.record.supplies')}>
        <Column gap={0}>
          {[...names].map(([productId, name]) => (
            <FigureRow
              key={productId}
              role="checkbox"
              aria-checked={!unticked[productId]}
              title={name}
              subtitle={describe(productId)}
              icon={unticked[productId] ? 'checkbox-blank-outline' : 'checkbox-marked'}
              onPress={() => setUnticked({ ...unticked, [productId]: !unticked[productId] })}
            />
          ))}
          {names.size === 0 && <Text tone="muted">{t('sharing.record.noSupplies')}</Text>}
        </Column>
      </Section>
    </>
  );
};

export default SuppliesChart;
