import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../styles/theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'brand', size = 52 }) => (
  <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
    <Icon name={icon} tone={tone} size={Math.max(24, size * 0.45)} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
});

export default memo(IconTile);
