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
const THREE_ICONS = 3 * TOUCH_TARGET + 2 * space(3);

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

/**
 * To keep its buttons beside the title, it shrinks the lesser ones to icons, and lets the words wrap.
 * An upright tablet has height to spare, so there they keep their labels and take a second line.
 * On a phone, a few icons stay beside the title, and the subtitle and badges move below.
 */
const TitleBar = ({ title, subtitle, badge, action }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(state => state.routes[0].key !== route.key);
  const isOnline = useOnline();
  const { gutter, isPhone, isUpright, scaled } = useLayout();
  const [isCrowded, onLayout] = useCrowding();
  const [actionWidth, setActionWidth] = useState(0);
  const narrowed = isCrowded && !isPhone && { flexGrow: 1, flexBasis: scaled(260) };
  const notes = (subtitle || badge || !isOnline) && (
    <>
      {subtitle && <Text tone="muted">{subtitle}</Text>}
      {badge}
      {!isOnline && <Badge tone="caution" label={t('common.noConnection')} />}
    </>
  );
  const hasNotesBelow =
    isCrowded && isPhone && Boolean(action && notes) && actionWidth <= THREE_ICONS;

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
          {!hasNotesBelow && notes}
        </Row>
      </Row>
      {action && (
        <CrowdedContext value={isCrowded && !isUpright}>
          <Row wrap onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}>
            {action}
          </Row>
        </CrowdedContext>
      )}
      {hasNotesBelow && (
        <Row wrap style={styles.notes}>
          {notes}
        </Row>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: 68, paddingVertical: PADDING, alignContent: 'center' },
  words: { flexShrink: 1, rowGap: 0 },
  notes: { width: '100%', rowGap: 0, marginTop: -space(2) },
  back: { marginLeft: -space(3) },
});

export default TitleBar;
