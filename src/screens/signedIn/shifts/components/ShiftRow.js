import { useNavigation } from '@react-navigation/native';
import { Icon, ListRow } from '../../../../components';
import { useShiftHours } from '../useShiftHours';
import ShiftBadge from './ShiftBadge';

const ShiftRow = ({ shift }) => {
  const navigation = useNavigation();
  const hoursOf = useShiftHours();

  return (
    <ListRow
      title={shift.staffName}
      subtitle={hoursOf(shift)}
      trailing={
        <>
          <ShiftBadge shift={shift} />
          <Icon name="chevron-right" tone="muted" />
        </>
      }
      onPress={() => navigation.navigate('Shift', { id: shift.id })}
    />
  );
};

export default ShiftRow;
