import { Path } from 'react-native-svg';
import { colors } from '../../styles/theme';

/** The triangle that marks an event, standing on `x`, `y`. */
const ChartMark = ({ x, y }) => <Path d={`M${x - 6} ${y}h12l-6 -10z`} fill={colors.text} />;

export default ChartMark;
