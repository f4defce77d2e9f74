import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useOnline } from '../../hooks/useOnline';
import { space, TOUCH_TARGET } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import Badge from '../display/Badge';
import Text from '../display/Text';
import CrowdedContext from './CrowdedContext';
import Row from './Row';

const PADDING = space(2.5);

/** Gives `[isCrowded, onLayout]`. A bar that took a second line stays crowded until it has more room, so it cannot flicker. */
const useCrowding = () => {
  const { scaled } = useLayout();
  const oneLine = scaled(TOUCH_TARGET + space(1)) + 2 * PADDING;
  const [crowdedAt, setCrowdedAt] = useState(0);

  const onLayout = ({ nativeEvent: { layout } }) => {
    const room = layout.width / scaled(1);
    if (layout.height > oneLine) {
      setCrowdedAt(room);
    } else if (room > crowdedAt) {
      setCrowdedAt(0);
    }
  };
  return [crowdedAt > 0, onLayout];
};

/** To keep its buttons beside the title, it shrinks the lesser ones to icons, and lets the words wrap. */
const TitleBar = ({ title, subtitle, badge, action }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(state => state.routes[0].key !== route.key);
  const isOnline = useOnline();
  const { gutter, isPhone, scaled } = useLayout();
  const [isCrowded, onLayout] = useCrowding();
  const narrowed = isCrowded && !isPhone && { flexGrow: 1, flexBasis: scaled(260) };

  return (
    <Row
      wrap
      justify="space-between"
      onLayout={onLayout}
      style={[styles.bar, { paddingHorizontal: space(gutter) }]}
    >
      <Row gap={1} style={[styles.words, narrowed]}>
        {isPushed && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        <Row wrap style={styles.words}>
          <Text variant="title" role="heading" aria-level={1}>
            {title}
          </Text>
          {subtitle && <Text tone="muted">{subtitle}</Text>}
          {badge}
          {!isOnline && <Badge tone="caution" label={t('common.noConnection')} />}
        </Row>
      </Row>
      {action && (
        <CrowdedContext value={isCrowded}>
          <Row wrap>{action}</Row>
        </CrowdedContext>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: 68, paddingVertical: PADDING, alignContent: 'center' },
  words: { flexShrink: 1, rowGap: 0 },
  back: { marginLeft: -space(3) },
});

export default TitleBar;
