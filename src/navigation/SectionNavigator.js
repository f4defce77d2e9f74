import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { sectionRouteName } from '../hooks/useOpenSection';
import ScreenStack from './ScreenStack';
import SectionMenu from './SectionMenu';

const Sections = createBottomTabNavigator();

/** One stack per section, each able to show any of `screens`, so that the `Menu` stays in view throughout. */
const SectionNavigator = ({ sections, first, screens, Menu, menuPosition }) => {
  const renderMenu = ({ state, navigation }) => (
    <SectionMenu {...{ Menu, sections, navigation }} openIndex={state.index} />
  );

  return (
    <Sections.Navigator
      initialRouteName={first && sectionRouteName(first)}
      tabBar={renderMenu}
      screenOptions={{ headerShown: false, tabBarPosition: menuPosition }}
    >
      {sections.map(({ name }) => (
        <Sections.Screen key={name} name={sectionRouteName(name)}>
          {() => <ScreenStack screens={screens} first={name} />}
        </Sections.Screen>
      ))}
    </Sections.Navigator>
  );
};

export default SectionNavigator;
