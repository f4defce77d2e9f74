import { memo, useMemo } from 'react';

/** Gives a `Menu` its items. Those that stay closed keep their identity, so they need not be drawn again. */
const SectionMenu = ({ Menu, sections, openIndex, navigation }) => {
  const items = useMemo(
    () =>
      sections.map((section, index) => ({
        ...section,
        isOpen: false,
        open: () => {
          const route = navigation.getState().routes[index];
          // On the open section, the stack answers this by going back to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        },
      })),
    [sections, navigation],
  );

  return (
    <Menu
      items={items.map((item, index) => (index === openIndex ? { ...item, isOpen: true } : item))}
    />
  );
};

export default memo(SectionMenu);
