import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CountBadge, Icon, Logo, Row, Text } from '../components';
import { useLayout } from '../hooks/useLayout';
import { colors, fonts, radii, space, TOUCH_TARGET } from '../styles/theme';
import MenuItem from './MenuItem';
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
            <MenuItem
              key={item.name}
              item={item}
              count={counts[item.name]}
              style={[styles.item, item.isOpen && styles.open]}
            >
              {label => (
                <>
                  <Icon name={item.icon} />
                  {isWide && (
                    <Text grow bold={item.isOpen}>
                      {label}
                    </Text>
                  )}
                  <CountBadge count={counts[item.name]} style={!isWide && styles.cornerCount} />
                </>
              )}
            </MenuItem>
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
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space(3),
    borderRadius: radii.chip,
  },
  open: { backgroundColor: colors.brandHighlight },
  cornerCount: { position: 'absolute', top: 0, right: 0 },
});

export default Rail;
