import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import CrashBoundary from '../components/states/CrashBoundary';

const Stack = createStackNavigator();

const withCrashBoundary = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

/** A stack of `screens`, by name, that opens on `first`. Each screen draws its own title bar. */
const ScreenStack = ({ screens, first }) => (
  <Stack.Navigator
    initialRouteName={first}
    screenLayout={withCrashBoundary}
    screenOptions={{ headerShown: false, cardStyle: styles.card }}
  >
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default ScreenStack;
