import { profitSteps } from '@ambervial/domain/books/profit';
import { shareOf } from '@ambervial/domain/finance/takings';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, DetailRow, Divider, Panes, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import ReportSheet from './ReportSheet';

const ProfitStatement = ({ items, totals }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isLoss = Number(totals.profit) < 0;
  const share = shareOf(totals.profit, totals.revenue);

  return (
    <Panes weights={[2, 3]}>
      <Section title={t(isLoss ? 'books.loss' : 'books.profit')}>
        <Card>
          <Text variant="figure" tone={isLoss ? 'danger' : undefined}>
            {format.money(totals.profit)}
          </Text>
          {share > 0 && (
            <Text variant="secondary">
              {t('books.ofRevenue', { share: format.percent(share) })}
            </Text>
          )}
        </Card>
        {Number(totals.stockBought) > 0 && (
          <Banner message={t('books.stockBought', { amount: format.money(totals.stockBought) })} />
        )}
      </Section>
      <Section title={t('books.steps')}>
        <Card>
          {profitSteps({ items, totals }, t).map(({ name, amount, isResult }) => (
            <Fragment key={name}>
              {isResult && <Divider />}
              <DetailRow bold={isResult} label={name} value={format.money(amount)} />
            </Fragment>
          ))}
        </Card>
      </Section>
    </Panes>
  );
};

const ProfitReport = props => (
  <ReportSheet
    {...props}
    report="profit"
    isEmpty={({ items }) => items.every(({ amount }) => Number(amount) === 0)}
    render={page => <ProfitStatement {...page} />}
  />
);

export default ProfitReport;
