import DispenseScreen from './DispenseScreen';

export default { Dispense: DispenseScreen };
