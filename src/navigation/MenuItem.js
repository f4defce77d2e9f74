import { useTranslation } from 'react-i18next';
import { Touchable } from '../components';

/** A tab or rail item, named with what waits in it. Its child is called with the section's label. */
const MenuItem = ({ item, count, hint, style, children }) => {
  const { t } = useTranslation();
  const label = t(`common.section.${item.name}`);

  return (
    <Touchable
      role="tab"
      label={count ? t('common.sectionWaiting', { label, waiting: count }) : label}
      accessibilityHint={hint}
      aria-selected={item.isOpen}
      onPress={item.open}
      style={style}
    >
      {children(label)}
    </Touchable>
  );
};

export default MenuItem;
