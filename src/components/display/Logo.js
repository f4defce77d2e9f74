import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/theme';

const Logo = ({ size = 32 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
    <Rect x={10} y={4} width={28} height={10} rx={3} fill={colors.text} />
    <Rect x={13} y={15} width={22} height={29} rx={5} fill={colors.chart[0]} />
    <Path d="M24 23v13M17.5 29.5h13" stroke={colors.card} strokeWidth={4} strokeLinecap="round" />
  </Svg>
);

export default memo(Logo);
