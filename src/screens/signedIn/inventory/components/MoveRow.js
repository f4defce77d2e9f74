import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { signed } from '../../../../utils/signed';
import { moveTitle } from '../../batches/moveTitle';

const MoveRow = ({ move, inFull }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { delta, quarantineDelta } = move;
  const facts = [
    format.recent(move.at),
    ...(inFull ? [t('inventory.lot', { batchNo: move.batchNo }), move.byName] : []),
    move.note,
  ];

  return (
    <FigureRow
      title={moveTitle(t, move)}
      subtitle={facts.filter(Boolean).join(' · ')}
      // Quarantine leaves the quantity on hand as it is.
      figure={delta === 0 ? format.number(Math.abs(quarantineDelta)) : signed(delta, format.number)}
    />
  );
};

export default MoveRow;
