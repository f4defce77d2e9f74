import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../api/api';
import { useFormat } from '../../hooks/useFormat';
import Button from '../controls/Button';
import Badge from '../display/Badge';
import Card from '../layout/Card';
import Section from '../layout/Section';
import ListRow from '../lists/ListRow';
import ConfirmDialog from '../modals/ConfirmDialog';
import Dialog from '../modals/Dialog';
import RefusedRows from './RefusedRows';

/** The imports of the paged query `runs`, each with Undo. One that kept its `refusals` opens them. */
const PastImports = ({ texts, runs: query, describeRun, onUndo }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, hasNextPage, fetchNextPage } = query;
  const [undoing, setUndoing] = useState();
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
                action={
                  <Button
                    kind="secondary"
                    label={t('imports.sheet.undo')}
                    accessibleName={t('imports.sheet.undoNamed', { fileName: run.fileName })}
                    onPress={() => setUndoing(run)}
                  />
                }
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
      {undoing && (
        <ConfirmDialog
          title={t('imports.sheet.undoTitle')}
          message={t(`${texts}.undoMessage`, { fileName: undoing.fileName })}
          confirmLabel={t(`${texts}.undoConfirm`)}
          onConfirm={() => onUndo(undoing.id)}
          onClose={() => setUndoing(undefined)}
        />
      )}
    </>
  );
};

export default PastImports;
