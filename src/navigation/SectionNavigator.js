import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { sectionRouteName } from '../hooks/useOpenSection';
import ScreenStack from './ScreenStack';

const Sections = createBottomTabNavigator();

/** One stack per section, each able to show any of `screens`, so that the `Menu` stays in view throughout. */
const SectionNavigator = ({ sections, first, screens, Menu, menuPosition }) => {
  const renderMenu = ({ state, navigation }) => (
    <Menu
      items={state.routes.map((route, index) => ({
        ...sections.find(section => sectionRouteName(section.name) === route.name),
        isOpen: index === state.index,
        open: () => {
          // On the open section, the stack answers this by going back to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        },
      }))}
    />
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
