import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Card, Column, DetailRow, ListRow, Panes, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import ReportSheet from './ReportSheet';

const Rates = ({ side, items }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const rates = items.filter(rate => rate.side === side);

  return (
    <Section title={t(`books.side.${side}`)}>
      <Card divided={rates.length > 0}>
        {rates.map(({ taxRate, net, tax }) => (
          <ListRow
            key={taxRate}
            title={t('books.tax.rate', { rate: format.number(taxRate, 4) })}
            subtitle={t('books.tax.on', { net: format.money(net) })}
            trailing={<Text variant="heading">{format.money(tax)}</Text>}
          />
        ))}
        {rates.length === 0 && <Text tone="muted">{t('books.tax.none')}</Text>}
      </Card>
    </Section>
  );
};

const TaxStatement = ({ items, totals: { onSales, onPurchases, due } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Panes weights={[2, 3]}>
      <Section title={t(Number(due) < 0 ? 'books.tax.credit' : 'books.tax.due')}>
        <Card>
          <Text variant="figure">{format.money(Big(due).abs())}</Text>
          <Text variant="secondary">{t('books.tax.definition')}</Text>
          <DetailRow label={t('books.account.tax_on_sales')} value={format.money(onSales)} />
          <DetailRow
            label={t('books.account.tax_on_purchases')}
            value={format.money(onPurchases)}
          />
        </Card>
      </Section>
      <Column gap={6}>
        <Rates side="sales" items={items} />
        <Rates side="purchases" items={items} />
      </Column>
    </Panes>
  );
};

const TaxReport = props => (
  <ReportSheet
    {...props}
    report="tax"
    isEmpty={({ items }) => items.length === 0}
    render={page => <TaxStatement {...page} />}
  />
);

export default TaxReport;
