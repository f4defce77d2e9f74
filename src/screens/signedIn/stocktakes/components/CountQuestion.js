import { describeQuantity, unitsOf } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useAnswerCountQuestionMutation } from '../../../../api/stocktakes';
import { Chips, Column, Text } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useFormat } from '../../../../hooks/useFormat';
import { moveTitle } from '../../batches/moveTitle';
import { useLotLabel } from '../../batches/useLotLabel';
import { describeCount } from '../describeCount';

const topicOf = ({ kind, reason, delta, looseDelta }) => {
  if (delta + looseDelta > 0) {
    return 'in';
  }
  if (reason === 'transfer') {
    return 'sent';
  }
  return kind === 'missing' ? 'missing' : 'out';
};

/** Asks how much of a move, booked since a lot was counted, its count already allows for. */
const CountQuestion = ({ stocktakeId, packSize, lot, question }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const lotLabel = useLotLabel();
  const [send] = useAnswerCountQuestionMutation();
  const { moveId, delta, looseDelta, allowedQty, allowedLooseQty } = question;
  const choices = new Map(
    question.choices.map((qty, index) => {
      const choice = { qty, looseQty: question.looseChoices[index] };
      return [unitsOf(choice, packSize), choice];
    }),
  );
  const [answer] = useAction(units => {
    const { qty, looseQty } = choices.get(units);
    return send({ stocktakeId, moveId, allowedQty: qty, allowedLooseQty: looseQty });
  });

  const moved = { qty: Math.abs(delta), looseQty: Math.abs(looseDelta) };
  const topic = topicOf(question);
  const isPacksOfLot = lot.batchNo && looseDelta === 0;
  const asked = t(`inventory.stocktake.${isPacksOfLot ? 'ask' : 'askOfQuantity'}.${topic}`, {
    ...describeCount(lot, t),
    count: moved.qty,
    moved: describeQuantity(moved, t),
  });
  const facts = [
    lot.batchNo && !isPacksOfLot && lotLabel(lot),
    moveTitle(t, question),
    format.recent(question.at),
    question.byName,
  ];

  const optionFor = ([units, choice]) => {
    const share = { 0: 'none', [unitsOf(moved, packSize)]: 'all' }[units] ?? 'some';
    const qty = describeQuantity(choice, t);
    return {
      value: units,
      label: t(`inventory.stocktake.answer.${share}`, { qty, context: topic }),
    };
  };

  return (
    <Column gap={2}>
      <Column gap={0.5}>
        <Text>{asked}</Text>
        <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
      </Column>
      <Chips
        label={asked}
        options={[...choices].map(optionFor)}
        value={unitsOf({ qty: allowedQty, looseQty: allowedLooseQty }, packSize)}
        onChange={answer}
      />
    </Column>
  );
};

export default CountQuestion;
