import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo, Row, Text } from '../components';
import { useLayout } from '../hooks/useLayout';
import { colors, fonts, space } from '../styles/theme';
import RailItem from './RailItem';
import { useSectionCounts } from './useSectionCounts';
import WorkspaceButton from './WorkspaceButton';

/** The staff menu. In portrait it shrinks to icons. */
const Rail = ({ items }) => {
  const { t } = useTranslation();
  const counts = useSectionCounts();
  const { isWide, isPhone } = useLayout();

  return (
    <SafeAreaView edges={['top']} style={[styles.rail, isWide && styles.wide]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, isPhone && styles.tight]}
      >
        <Row gap={2} style={styles.brand}>
          <Logo />
          {isWide && <Text style={styles.name}>{t('common.appName')}</Text>}
        </Row>
        <WorkspaceButton showsName={isWide} />
        <View role="tablist" aria-orientation="vertical" style={styles.items}>
          {items.map(item => (
            <RailItem key={item.name} item={item} count={counts[item.name]} isWide={isWide} />
          ))}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  rail: { backgroundColor: colors.rail },
  wide: { width: 216 },
  content: { gap: space(2), padding: space(3) },
  tight: { paddingHorizontal: space(1) },
  brand: { minHeight: 44, paddingLeft: space(2) },
  name: { fontFamily: fonts.black, fontSize: 20, lineHeight: 26 },
  items: { gap: space(0.5) },
});

export default Rail;
