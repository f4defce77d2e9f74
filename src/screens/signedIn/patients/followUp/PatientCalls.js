import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useOutcomesInfiniteQuery } from '../../../../api/followUps';
import { Button, Column, ConfirmButton, Row, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useUndoOutcome } from './useUndoOutcome';

const Call = ({ call: { id, branchId, outcome, note, at, hiddenUntil, staffName } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const undo = useUndoOutcome();
  const isOurs = useWorkspace().branches.some(branch => branch.id === branchId);
  const hides = Date.parse(hiddenUntil) > Date.now();
  const facts = [
    format.recent(at),
    staffName,
    hides && t('followUp.hiddenUntil', { date: format.date(hiddenUntil) }),
  ];

  return (
    <Row>
      <Column grow gap={0}>
        <Text bold>{t(`followUp.outcome.${outcome}`)}</Text>
        {note && <Text selectable>{note}</Text>}
        <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
      </Column>
      {hides && isOurs && (
        <ConfirmButton
          kind="link"
          label={t('common.undo')}
          accessibleName={t('followUp.undo')}
          title={t('followUp.undoTitle')}
          message={t('followUp.undoMessage')}
          confirmLabel={t('followUp.confirmUndo')}
          onConfirm={() => undo(id)}
        />
      )}
    </Row>
  );
};

const PatientCalls = ({ patientId }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const outcomes = useOutcomesInfiniteQuery(patientId, { skip: !can('read', 'followUp') });
  const calls = itemsOf(outcomes.currentData);

  return (
    calls.length > 0 && (
      <Section gap={2} title={t('followUp.calls')}>
        {calls.map(call => (
          <Call key={call.id} call={call} />
        ))}
        {outcomes.hasNextPage && (
          <Button kind="link" label={t('common.loadMore')} onPress={outcomes.fetchNextPage} />
        )}
      </Section>
    )
  );
};

export default PatientCalls;
