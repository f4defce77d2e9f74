import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/theme';
import Card from '../layout/Card';
import Column from '../layout/Column';

const Skeleton = ({ rows = 4 }) => {
  const { t } = useTranslation();

  return (
    <Card gap={6}>
      {Array.from({ length: rows }, (_, row) => (
        <Column key={row} gap={2}>
          <View style={styles.bar} />
          <View style={[styles.bar, styles.short]} />
        </Column>
      ))}
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <ActivityIndicator aria-hidden color={colors.brandText} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: { width: '70%', height: 14, borderRadius: radii.badge, backgroundColor: colors.divider },
  short: { width: '40%' },
});

export default Skeleton;
