import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../api/api';
import { useFormat } from '../../hooks/useFormat';
import Button from '../controls/Button';
import Badge from '../display/Badge';
import Card from '../layout/Card';
import Section from '../layout/Section';
import ListRow from '../lists/ListRow';
import Dialog from '../modals/Dialog';
import RefusedRows from './RefusedRows';
import UndoImportButton from './UndoImportButton';

/** The imports of the paged query `runs`, each with Undo. One that kept its `refusals` opens them. */
const PastImports = ({ texts, runs: query, describeRun, onUndo }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, hasNextPage, fetchNextPage } = query;
  const [opened, setOpened] = useState();
  const runs = itemsOf(data);

  return (
    <>
      {runs.length > 0 && (
        <Section title={t('imports.sheet.past')}>
          <Card divided>
            {runs.map(run => (
              <ListRow
                key={run.id}
                title={run.fileName}
                subtitle={`${format.recent(run.at)} · ${describeRun(run)}`}
                onPress={run.refusals?.length ? () => setOpened(run) : undefined}
                trailing={
                  run.refused > 0 && (
                    <Badge
                      tone="caution"
                      label={t('imports.refusedRows', { count: run.refused })}
                    />
                  )
                }
                action={<UndoImportButton texts={texts} run={run} onUndo={onUndo} />}
              />
            ))}
          </Card>
          {hasNextPage && (
            <Button
              kind="link"
              label={t('imports.sheet.earlier')}
              onPress={() => fetchNextPage()}
            />
          )}
        </Section>
      )}
      {opened && (
        <Dialog
          title={t('imports.refusedRows', { count: opened.refused })}
          onClose={() => setOpened(undefined)}
        >
          <RefusedRows {...opened} />
        </Dialog>
      )}
    </>
  );
};

export default PastImports;
