import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportRowsInfiniteQuery, useProductImportQuery } from '../../../api/imports';
import { PagedList, QueryView, Screen, Tabs } from '../../../components';
import ImportActions from './components/ImportActions';
import ImportRow from './components/ImportRow';
import ImportSummary from './components/ImportSummary';

/** The lists that an import has, those that need a look first. */
const kindsOf = ({ status, refused, noted, updated, created, lotsAdded, skipped, kept }) => {
  const imported = { refused, noted, changed: updated, added: created + lotsAdded, skipped };
  return Object.entries({ planned: imported, done: imported, undone: { kept } }[status] ?? {})
    .filter(([, count]) => count > 0)
    .map(([kind]) => kind);
};

const renderRow = row => <ImportRow row={row} />;

const renderKept = ({ line, name, kept }) => <ImportRow row={{ line, name, notes: kept }} />;

/** An import's review before it is saved, its result afterwards, and what its Undo kept. */
const ImportResultScreen = ({ route }) => {
  const { id, draft } = route.params;
  const { t } = useTranslation();
  const query = useProductImportQuery(id);
  const run = query.currentData;
  const [chosenKind, setKind] = useState();
  const kinds = run ? kindsOf(run) : [];
  const kind = kinds.includes(chosenKind) ? chosenKind : kinds[0];
  const rows = useImportRowsInfiniteQuery({ id, kind, status: run?.status }, { skip: !kind });

  return (
    <Screen
      narrow
      fixed={Boolean(kind)}
      title={t(run?.review === 'awaited' ? 'imports.reviewTitle' : 'imports.title')}
      subtitle={run?.fileName}
      footer={run && <ImportActions run={run} draft={draft} />}
    >
      <QueryView query={query}>
        {() => {
          const heading = (
            <>
              <ImportSummary run={run} />
              {kind && (
                <Tabs
                  options={kinds.map(value => ({ value, label: t(`imports.list.${value}`) }))}
                  value={kind}
                  onChange={setKind}
                />
              )}
            </>
          );
          return kind ? (
            <PagedList
              query={rows}
              keyOf={row => String(row.line)}
              ListHeaderComponent={heading}
              empty={heading}
              renderItem={kind === 'kept' ? renderKept : renderRow}
            />
          ) : (
            heading
          );
        }}
      </QueryView>
    </Screen>
  );
};

export default ImportResultScreen;
