import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import {
  useReadingImportsInfiniteQuery,
  useUndoReadingImportMutation,
} from '../../../../api/readingImports';
import {
  Badge,
  Button,
  Card,
  ConfirmDialog,
  Dialog,
  ListRow,
  Section,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import RefusedRows from './RefusedRows';

const PastImports = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, hasNextPage, fetchNextPage } = useReadingImportsInfiniteQuery({ limit: 5 });
  const [undo] = useUndoReadingImportMutation();
  const [undoing, setUndoing] = useState();
  const [opened, setOpened] = useState();
  const runs = itemsOf(data);

  return (
    <>
      {runs.length > 0 && (
        <Section title={t('health.import.past')}>
          <Card divided>
            {runs.map(run => (
              <ListRow
                key={run.id}
                title={run.fileName}
                subtitle={`${format.recent(run.at)} · ${t('health.import.added', { count: run.saved })}`}
                onPress={run.refused > 0 ? () => setOpened(run) : undefined}
                trailing={
                  run.refused > 0 && (
                    <Badge
                      tone="caution"
                      label={t('imports.refusedRows', { count: run.refused })}
                    />
                  )
                }
                action={
                  <Button
                    kind="secondary"
                    label={t('health.import.undo')}
                    accessibleName={t('health.import.undoNamed', { fileName: run.fileName })}
                    onPress={() => setUndoing(run)}
                  />
                }
              />
            ))}
          </Card>
          {hasNextPage && (
            <Button
              kind="link"
              label={t('health.import.earlier')}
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
      {undoing && (
        <ConfirmDialog
          title={t('health.import.undoTitle')}
          message={t('health.import.undoMessage', { fileName: undoing.fileName })}
          confirmLabel={t('health.import.undoConfirm')}
          onConfirm={() => undo(undoing.id)}
          onClose={() => setUndoing(undefined)}
        />
      )}
    </>
  );
};

export default PastImports;
