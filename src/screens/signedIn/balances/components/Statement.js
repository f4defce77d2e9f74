import { detailsOfEntry, titleOfEntry } from '@ambervial/domain/balances/statement';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { statementPath, useStatementInfiniteQuery } from '../../../../api/balances';
import {
  BranchFilter,
  EmptyState,
  FilterBar,
  PagedTable,
  PeriodFilter,
  ShareButtons,
  Stat,
  Tiles,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { usePeriod } from '../../../../hooks/usePeriod';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { signed } from '../../../../utils/signed';

const useColumns = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branches } = useWorkspace();
  const { isPhone } = useLayout();

  return useMemo(() => {
    const balanceOf = line => format.money(line.balance);
    return [
      {
        title: t('balances.column.entry'),
        weight: isPhone ? 1 : 3,
        render: line => titleOfEntry(line, t),
        detail: line =>
          [format.date(line.date), detailsOfEntry(line, branches, t)].filter(Boolean).join(' · '),
      },
      {
        title: t('balances.column.amount'),
        isNumber: true,
        render: line => signed(line.amount, format.money),
        tone: line => (line.amount < 0 ? 'good' : undefined),
        detail: isPhone ? balanceOf : undefined,
      },
      { title: t('balances.column.balance'), isNumber: true, isMinor: true, render: balanceOf },
    ];
  }, [t, format, branches, isPhone]);
};

/** The statement of a `party` such as 'supplier', with its filters and files. It belongs in a `fixed` Screen. */
const Statement = ({ party, partyId, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [period, periodFilter] = usePeriod();
  const [branchId, setBranchId] = useState();
  const params = { branchId, ...period };
  const statement = useStatementInfiniteQuery({ party, partyId, params });
  const totals = statement.data?.pages[0].totals;

  const files = (
    <ShareButtons
      url={statementPath({ party, partyId })}
      params={params}
      nameOf={type => t('balances.fileName', { type })}
    />
  );
  const stat = name => <Stat label={t(`balances.${name}`)} value={format.money(totals[name])} />;

  return (
    <>
      <FilterBar action={files}>
        <PeriodFilter optional {...periodFilter} />
        <BranchFilter value={branchId} onChange={setBranchId} />
      </FilterBar>
      <PagedTable
        query={statement}
        columns={useColumns()}
        onPress={onPress}
        summary={
          totals && (
            <Tiles padding={4}>
              {period && stat('openingBalance')}
              {stat('closingBalance')}
            </Tiles>
          )
        }
        empty={
          <EmptyState
            icon="file-document-outline"
            title={t('balances.noEntries')}
            message={t('balances.noEntriesHint', {
              context: party,
              amount: format.money(totals?.closingBalance ?? 0),
            })}
          />
        }
      />
    </>
  );
};

export default Statement;
