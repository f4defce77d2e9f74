import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIdleLock } from '../../hooks/useIdleLock';
import { useKeyboardLeftUp } from '../../hooks/useKeyboardLeftUp';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import TapShield from '../controls/TapShield';
import Text from '../display/Text';
import Toasts from '../feedback/Toasts';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Footer from '../layout/Footer';
import LockCover from '../layout/LockCover';
import Row from '../layout/Row';
import Scroll from '../layout/Scroll';
import StretchContext from '../layout/StretchContext';
import DialogWindow from './DialogWindow';

/** Open while it is rendered. The content scrolls unless `fixed`, which gives a list the full height. */
const Dialog = ({ title, onClose, footer, wide, fixed, children }) => {
  const { t } = useTranslation();
  const { isPhone, scaled } = useLayout();
  const { isLocked } = useIdleLock();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardLeftUp();
  const margin = space(isPhone ? 4 : 6);
  const sides = { paddingHorizontal: margin };

  return (
    <DialogWindow
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => !isLocked && onClose()}
    >
      <LockCover>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View
            style={[
              styles.centre,
              {
                padding: space(isPhone ? 2 : 6),
                marginTop: insets.top,
                marginBottom: insets.bottom + keyboardHeight,
              },
            ]}
          >
            <Card
              padding={0}
              gap={0}
              style={[styles.sheet, { maxWidth: scaled(wide ? 840 : 560) }, fixed && styles.tall]}
            >
              <Row align="flex-start" style={[styles.head, { paddingLeft: margin }]}>
                <Text grow variant="title" role="heading" aria-level={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
              {/* A footer's button may have opened this dialog. */}
              <StretchContext value={false}>
                {fixed ? (
                  <Column grow style={[sides, styles.content]}>
                    {children}
                  </Column>
                ) : (
                  <Scroll contentStyle={[sides, styles.content]}>{children}</Scroll>
                )}
              </StretchContext>
              {footer && <Footer style={[sides, styles.footer]}>{footer}</Footer>}
            </Card>
          </View>
        </KeyboardAvoidingView>
      </LockCover>
      <Toasts />
      <TapShield />
    </DialogWindow>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: { width: '100%', flexShrink: 1 },
  tall: { flexGrow: 1, maxHeight: 860 },
  head: { paddingTop: space(3), paddingRight: space(3) },
  title: { paddingVertical: space(2) },
  content: { paddingTop: space(3), paddingBottom: space(6) },
  footer: { paddingVertical: space(4), borderTopWidth: 1, borderColor: colors.divider },
});

export default Dialog;
