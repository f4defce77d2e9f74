import { PARTICULARS, titleOfEntry } from '@ambervial/domain/register/describeEntry';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REGISTER_PATH, useRegisterEntriesInfiniteQuery } from '../../../../api/register';
import {
  BranchPicker,
  EmptyState,
  FilterBar,
  PagedTable,
  PeriodFilter,
  ShareButtons,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { usePeriod } from '../../../../hooks/usePeriod';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { signed } from '../../../../utils/signed';
import EntryDialog from './EntryDialog';

const gistOf = (entry, t) =>
  entry.party ??
  entry.reason ??
  (entry.countedUnits === null ? '' : t('register.counted', { count: entry.countedUnits }));

const useColumns = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();

  return useMemo(
    () => [
      {
        title: t('register.field.number'),
        weight: 0.5,
        isMinor: true,
        render: ({ number }) => number,
        tone: () => 'muted',
      },
      {
        title: t('register.field.kind'),
        weight: isPhone ? 2.2 : 2.5,
        render: entry =>
          entry.correctedBy.length > 0
            ? t('register.corrected', { title: titleOfEntry(entry, t) })
            : titleOfEntry(entry, t),
        detail: ({ at }) => format.dateTime(at),
      },
      {
        title: t('register.field.particulars'),
        weight: 3,
        isMinor: true,
        render: entry => gistOf(entry, t) || PARTICULARS.document(entry, t),
      },
      {
        title: t('register.field.units'),
        isNumber: true,
        render: ({ units }) => (units === 0 ? null : signed(units, format.number)),
        tone: ({ units }) => (units > 0 ? 'good' : undefined),
      },
      {
        title: t('register.field.balance'),
        isNumber: true,
        render: ({ balance }) => format.number(balance),
      },
    ],
    [t, format, isPhone],
  );
};

/** A product's entries at the branch, latest first, with their filter and files. */
const EntryTable = ({ productId, mayCorrect }) => {
  const { t } = useTranslation();
  const [period, periodFilter] = usePeriod();
  const params = { branchId: useWorkspace().branch.id, productId, ...period };
  const [open, setOpen] = useState();
  const files = (
    <ShareButtons
      url={REGISTER_PATH}
      params={params}
      nameOf={type => t('register.fileName', { type })}
    />
  );

  return (
    <>
      <FilterBar action={files}>
        <PeriodFilter optional {...periodFilter} />
        <BranchPicker />
      </FilterBar>
      <PagedTable
        query={useRegisterEntriesInfiniteQuery({ ...params, latestFirst: true })}
        columns={useColumns()}
        onPress={setOpen}
        empty={
          <EmptyState
            icon="book-lock"
            title={t('register.noEntries')}
            message={t('register.noEntriesHint')}
          />
        }
      />
      {open && (
        <EntryDialog entry={open} mayCorrect={mayCorrect} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
};

export default EntryTable;
