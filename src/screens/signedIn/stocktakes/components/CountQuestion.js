import { useTranslation } from 'react-i18next';
import { useAnswerCountQuestionMutation } from '../../../../api/stocktakes';
import { Chips, Column, Text } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useFormat } from '../../../../hooks/useFormat';
import { moveTitle } from '../../batches/moveTitle';

const topicOf = ({ kind, reason, delta }) => {
  if (delta > 0) {
    return 'in';
  }
  if (reason === 'transfer') {
    return 'sent';
  }
  return kind === 'missing' ? 'missing' : 'out';
};

/** Asks how much of a move, booked since a lot was counted, its count already allows for. */
const CountQuestion = ({ stocktakeId, lot, question }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [send] = useAnswerCountQuestionMutation();
  const { moveId, delta, choices } = question;
  const [answer] = useAction(allowedQty => send({ stocktakeId, moveId, allowedQty }));
  const qty = Math.abs(delta);
  const topic = topicOf(question);
  const asked = t(`inventory.stocktake.ask.${topic}`, { ...lot, count: qty });
  const facts = [moveTitle(t, question), format.recent(question.at), question.byName];

  const labelOf = count => {
    const share = { 0: 'none', [qty]: 'all' }[count] ?? 'some';
    return t(`inventory.stocktake.answer.${share}`, { count, context: topic });
  };

  return (
    <Column gap={2}>
      <Column gap={0.5}>
        <Text>{asked}</Text>
        <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
      </Column>
      <Chips
        label={asked}
        options={choices.map(value => ({ value, label: labelOf(value) }))}
        value={question.allowedQty}
        onChange={answer}
      />
    </Column>
  );
};

export default CountQuestion;
