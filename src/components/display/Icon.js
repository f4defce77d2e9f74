import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { tones } from '../../styles/theme';

const Icon = ({ name, size = 24, tone = 'plain' }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={tones[tone].color} />
);

export default memo(Icon);
