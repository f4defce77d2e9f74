import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { memo } from 'react';
import { tones } from '../../styles/theme';

const Icon = ({ name, size = 24, tone = 'plain' }) => (
  <MaterialIcons aria-hidden name={name} size={size} color={tones[tone].color} />
);

export default memo(Icon);
