import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Row, Section, Text } from '../../../../components';
import DifferenceBadge from '../../../../components/cash/DifferenceBadge';
import { useFormat } from '../../../../hooks/useFormat';

const TillBadge = ({ branch: { openSince, lastClose }, today }) => {
  const { t } = useTranslation();
  const { dayMonth } = useFormat();

  if (openSince) {
    return <Badge label={t('overview.openSince', { date: dayMonth(openSince) })} />;
  }
  return lastClose?.date === today && <DifferenceBadge diff={lastClose.diff} />;
};

const BranchesToday = ({ branches, today }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Section title={t('overview.branches', { count: branches.length })}>
      <Card divided>
        {branches.map(branch => (
          <Column key={branch.id} accessible gap={0.5} padding={4}>
            <Row wrap gap={2} justify="space-between">
              <Text bold>{branch.name}</Text>
              <Text bold>{format.money(branch.sold)}</Text>
            </Row>
            <Row wrap gap={2} justify="space-between">
              <Text variant="secondary">{t('overview.sales', { count: branch.saleCount })}</Text>
              <TillBadge branch={branch} today={today} />
            </Row>
          </Column>
        ))}
      </Card>
    </Section>
  );
};

export default BranchesToday;
