import { ANSWERS, answersFor } from '@ambervial/domain/insurance/claims';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerClaimMutation, useCancelClaimMutation } from '../../../../api/insurers';
import { Button, ConfirmButton } from '../../../../components';
import { newId } from '../../../../utils/newId';
import CancelDialog from '../../balances/components/CancelDialog';

/** Cancels the claim, or acts at once on all the `lines` in view: answers those that wait, or else takes answers back. */
const ClaimActions = ({ claim: { id }, lines, onAnswer }) => {
  const { t } = useTranslation();
  const [book] = useAnswerClaimMutation();
  const [cancel] = useCancelClaimMutation();
  const [isCancelling, setCancelling] = useState(false);
  const waiting = lines.filter(line => line.outcome === 'waiting');
  const answered = lines.filter(line => ANSWERS.includes(line.outcome));
  const takeBackLabel = t('insurers.answer.takeBack', { count: answered.length });

  return (
    <>
      <Button
        kind="secondary"
        label={t('insurers.claim.cancel')}
        onPress={() => setCancelling(true)}
      />
      {waiting.length > 0 && (
        <Button
          label={t('insurers.answer.many', { count: waiting.length })}
          onPress={() => onAnswer(waiting)}
        />
      )}
      {waiting.length === 0 && answered.length > 0 && (
        <ConfirmButton
          kind="secondary"
          label={takeBackLabel}
          title={takeBackLabel}
          message={t('insurers.answer.takeBackHint')}
          onConfirm={() =>
            book({
              id: newId(),
              claimId: id,
              answers: answersFor(answered, { outcome: 'waiting' }),
            })
          }
        />
      )}
      {isCancelling && (
        <CancelDialog
          title={t('insurers.claim.cancel')}
          message={t('insurers.claim.cancelHint')}
          onSubmit={({ reason }) => cancel({ id, reason })}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
};

export default ClaimActions;
