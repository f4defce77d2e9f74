import ShiftScreen from './ShiftScreen';
import ShiftsScreen from './ShiftsScreen';

export default { Shifts: ShiftsScreen, Shift: ShiftScreen };
