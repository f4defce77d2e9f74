import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';

const Divider = () => <View style={styles.line} />;

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.divider },
});

export default memo(Divider);
