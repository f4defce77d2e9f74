import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles/theme';
import Column from './Column';
import Footer from './Footer';
import ScreenCaption from './ScreenCaption';
import Scroll from './Scroll';
import TitleBar from './TitleBar';

/**
 * A title bar, optional `tabs`, the content and a `footer` of buttons. The content scrolls unless `fixed`,
 * which suits a list that scrolls itself. `narrow` centres it at reading width. `aside` is a full-height pane.
 */
const Screen = ({ tabs, footer, aside, fixed, narrow, children, ...titleBar }) => {
  const { gutter, scaled } = useLayout();
  const padding = { paddingHorizontal: space(gutter), paddingVertical: space(4) };
  const content = [padding, narrow && [styles.narrow, { maxWidth: scaled(800) }]];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView edges={['top']} style={styles.panes}>
        <Column grow gap={0}>
          <ScreenCaption />
          <TitleBar {...titleBar} />
          {tabs}
          <View style={[styles.page, !tabs && styles.underBar, footer && styles.overBar]}>
            {fixed ? (
              <Column grow style={content}>
                {children}
              </Column>
            ) : (
              <Scroll contentStyle={content}>{children}</Scroll>
            )}
          </View>
          {footer && <Footer style={content}>{footer}</Footer>}
        </Column>
        {aside}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.card },
  panes: { flex: 1, flexDirection: 'row' },
  page: { flex: 1, backgroundColor: colors.page, borderColor: colors.outline },
  // Without a rule, a white card would run into a white bar as it scrolls. Tabs draw their own.
  underBar: { borderTopWidth: 1 },
  overBar: { borderBottomWidth: 1 },
  narrow: { width: '100%', alignSelf: 'center' },
});

export default Screen;
