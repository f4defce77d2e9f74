import { useTranslation } from 'react-i18next';
import { Badge, Column, EmptyState, PagedTable, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';

const TONES = { paid: 'good', short: 'caution', rejected: 'danger' };

const useColumns = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const receiptOf = ({ receiptNo }) => t('sales.receipt.title', { receiptNo });

  return [
    {
      title: t('balances.kind.sale'),
      weight: isPhone ? 2 : 4,
      render: line => [receiptOf(line), line.patientName].filter(Boolean).join(' · '),
      detail: line =>
        [format.date(line.date), line.memberNo, line.isErased && t('credit.erased')]
          .filter(Boolean)
          .join(' · '),
    },
    {
      title: t('insurers.answer.title'),
      weight: 2,
      render: ({ outcome, rest, unpaid, amount }) => (
        <Column gap={0.5}>
          {isPhone && <Text>{format.money(amount)}</Text>}
          <Badge tone={TONES[outcome]} label={t(`insurers.answer.choice.${outcome}`)} />
          {unpaid > 0 && (
            <Text variant="secondary">
              {t(`insurers.answer.restDone.${rest}`, { amount: format.money(unpaid) })}
            </Text>
          )}
        </Column>
      ),
    },
    {
      title: t('insurers.column.amount'),
      weight: 1.5,
      isNumber: true,
      isMinor: true,
      render: line => format.money(line.amount),
    },
  ];
};

/** Some `lines` of the claim that `query` gave whole. */
const ClaimLines = ({ query, lines, ...table }) => {
  const { t } = useTranslation();
  const data = { pages: [{ items: lines }] };

  return (
    <PagedTable
      {...table}
      query={{ ...query, data, currentData: data }}
      columns={useColumns()}
      keyOf={line => line.saleId}
      empty={
        <EmptyState
          icon="magnify"
          title={t('insurers.claim.noMatch')}
          message={t('insurers.claim.noMatchHint')}
        />
      }
    />
  );
};

export default ClaimLines;
