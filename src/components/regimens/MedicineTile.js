import IconTile from '../display/IconTile';
import { looksOf } from './medicineLooks';

const MedicineTile = ({ unit, color, size = 56 }) => (
  <IconTile {...looksOf({ unit, color })} size={size} />
);

export default MedicineTile;
