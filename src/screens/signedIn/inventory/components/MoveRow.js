import { onHandChangeOf, quarantineChangeOf } from '@ambervial/domain/stock/moveChanges';
import { isNothing } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { signed } from '../../../../utils/signed';
import { describeChange, describeSize } from '../../batches/describeChange';
import { moveTitle } from '../../batches/moveTitle';

const figureOf = (move, t, format) => {
  const onHand = onHandChangeOf(move);
  const quarantined = quarantineChangeOf(move);
  if (!isNothing(onHand)) {
    return describeChange(onHand, t);
  }
  if (!isNothing(quarantined)) {
    return describeSize(quarantined, t);
  }
  return Number(move.value) !== 0 && signed(move.value, format.money);
};

const MoveRow = ({ move, inFull }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    format.recent(move.at),
    ...(inFull ? [move.batchNo && t('inventory.lot', { batchNo: move.batchNo }), move.byName] : []),
    move.note,
  ];

  return (
    <FigureRow
      title={moveTitle(t, move)}
      subtitle={facts.filter(Boolean).join(' · ')}
      figure={figureOf(move, t, format)}
    />
  );
};

export default MoveRow;
