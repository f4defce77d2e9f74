import { describeDirections } from '@ambervial/domain/prescriptions/describeDirections';
import { isActive } from '@ambervial/domain/prescriptions/draws';
import { useTranslation } from 'react-i18next';
import { Badge, FigureRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { describeSupplies } from '../describeSupplies';

const FiledItem = ({ item, isDue, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { owedUnits, waitingUnits } = item;

  return (
    <FigureRow
      title={`${item.name} × ${format.number(item.units)}`}
      subtitle={[describeDirections(item, t, format), describeSupplies(item, t, format)]
        .filter(Boolean)
        .join('\n')}
      {...(onPress && isActive(item) && { icon: 'chevron-right', onPress })}
    >
      {waitingUnits > 0 && (
        <Badge tone="info" label={t('dispensing.file.waiting', { count: waitingUnits })} />
      )}
      {owedUnits > 0 && (
        <Badge tone="caution" label={t('dispensing.file.owed', { count: owedUnits })} />
      )}
      {isDue && !owedUnits && <Badge tone="good" label={t('dispensing.file.due')} />}
      {!isActive(item) && <Badge label={t(`prescriptions.status.${item.status}`)} />}
    </FigureRow>
  );
};

export default FiledItem;
