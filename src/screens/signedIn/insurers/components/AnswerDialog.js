import { answersFor, choicesFor, leavesRest, RESTS } from '@ambervial/domain/insurance/claims';
import { sumOf } from '@ambervial/domain/money';
import { answerFormSchema } from '@ambervial/domain/schemas/insurers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerClaimMutation } from '../../../../api/insurers';
import { ChoiceInput, Field, FormDialog, MoneyInput, Row, Stat } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const valuesOf = ({ outcome, paid, rest, reason }, choices) => ({
  outcome: choices.includes(outcome) ? outcome : choices[0],
  paid: outcome === 'short' ? paid : '',
  rest,
  reason: reason ?? '',
});

/** Books one answer for one or several `lines` of a claim. */
const AnswerDialog = ({ claim, lines, onBooked, onClose }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [book] = useAnswerClaimMutation();
  // The answer is to the lines as they were seen, until the server has said that they changed.
  const [hasChanged, setChanged] = useState(false);
  const latestOf = line => claim.lines.find(({ saleId }) => saleId === line.saleId) ?? line;
  const seen = hasChanged ? lines.map(latestOf) : lines;
  const choices = choicesFor(lines);

  const form = useSchemaForm({
    schema: answerFormSchema,
    defaultValues: valuesOf(lines[0], choices),
    onSubmit: async (answer, { id }) => {
      const { error } = await book({ id, claimId: claim.id, answers: answersFor(seen, answer) });
      if (error) {
        setChanged(hasChanged || (lines.length === 1 && error.code === 'insurers.claimChanged'));
        throw error;
      }
      onBooked();
      onClose();
    },
  });
  const [outcome, paid] = form.watch(['outcome', 'paid']);
  const claimed = sumOf(seen.map(line => line.amount));
  const unpaid = claimed.minus((outcome === 'short' && Number(paid)) || 0);
  const rests = useOptions('insurers.answer.restChoice', RESTS);
  const [{ receiptNo, patientName }] = lines;
  const title =
    lines.length > 1
      ? t('insurers.answer.many', { count: lines.length })
      : [t('sales.receipt.title', { receiptNo }), patientName].filter(Boolean).join(' · ');

  return (
    <FormDialog {...{ form, title, onClose }} submitLabel={t('insurers.answer.book')}>
      <Row wrap>
        <Stat label={t('insurers.column.amount')} value={money(claimed)} />
        {leavesRest(outcome) && (
          <Stat
            label={t('insurers.answer.unpaid')}
            tone="caution"
            value={unpaid.gt(0) ? money(unpaid) : '–'}
          />
        )}
      </Row>
      <Field
        as={ChoiceInput}
        name="outcome"
        label={t('insurers.answer.title')}
        options={useOptions('insurers.answer.choice', choices)}
        hint={!leavesRest(outcome) && t(`insurers.answer.hint.${outcome}`)}
      />
      {outcome === 'short' && (
        <Field autoFocus as={MoneyInput} name="paid" label={t('insurers.answer.paid')} />
      )}
      {leavesRest(outcome) && (
        <>
          <Field as={ChoiceInput} name="rest" label={t('insurers.answer.rest')} options={rests} />
          <Field submits name="reason" label={t('insurers.answer.reason')} />
        </>
      )}
    </FormDialog>
  );
};

export default AnswerDialog;
