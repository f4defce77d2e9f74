import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../styles/theme';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brandText,
    background: colors.page,
    text: colors.text,
  },
};

/** A navigation tree with a history of its own, clear of the home bar and the notch. */
const NavigationRoot = ({ children }) => (
  <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.frame}>
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.card },
});

export default NavigationRoot;
