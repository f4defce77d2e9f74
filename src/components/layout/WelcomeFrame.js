import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, space } from '../../styles/theme';
import IconTile from '../display/IconTile';
import Logo from '../display/Logo';
import Text from '../display/Text';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Scroll from './Scroll';

const PROMISES = { attention: 'calendar-today', refill: 'medication', counter: 'storefront' };

/** The frame of the screens that come before a workspace: our orange panel beside or above a short form. */
const WelcomeFrame = ({ title, message, children }) => {
  const { t } = useTranslation();
  const { isWide, isPhone, isShort, scaled } = useLayout();
  const hasRoom = isWide || !(isPhone || isShort);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Scroll gap={0} contentStyle={isWide && styles.abreast}>
        <SafeAreaView edges={['top']} style={[styles.panel, isWide ? styles.side : styles.top]}>
          <Column gap={6} padding={hasRoom ? 14 : 6}>
            <Row>
              <Card padding={2}>
                <Logo size={48} />
              </Card>
              <Text variant="figure">{t('common.appName')}</Text>
            </Row>
            {hasRoom && (
              <Text variant="title" bold>
                {t('auth.tagline')}
              </Text>
            )}
            {hasRoom &&
              Object.entries(PROMISES).map(([promise, icon]) => (
                <Row key={promise}>
                  <IconTile icon={icon} tone="highlight" size={44} />
                  <Text style={styles.promise}>{t(`auth.promise.${promise}`)}</Text>
                </Row>
              ))}
          </Column>
        </SafeAreaView>
        <Column
          align="center"
          justify="center"
          padding={6}
          style={[styles.main, isWide && styles.rest]}
        >
          <Column gap={5} style={[styles.form, { maxWidth: scaled(420) }]}>
            <Column gap={1}>
              <Text variant="figure" role="heading" aria-level={1}>
                {title}
              </Text>
              <Text tone="muted">{message}</Text>
            </Column>
            {children}
          </Column>
        </Column>
      </Scroll>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  abreast: { flexDirection: 'row' },
  panel: {
    justifyContent: 'center',
    borderBottomRightRadius: radii.panel,
    backgroundColor: colors.brand,
  },
  side: { width: '42%', borderTopRightRadius: radii.panel },
  top: { borderBottomLeftRadius: radii.panel },
  promise: { fontSize: 18, lineHeight: space(6) },
  main: { flexGrow: 1 },
  rest: { width: '58%' },
  form: { width: '100%' },
});

export default WelcomeFrame;
