import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles/theme';
import Text from '../display/Text';

export const ScreenCaptionContext = createContext();

/** Says where staff are working, once the rail is too narrow to. */
const ScreenCaption = () => {
  const caption = useContext(ScreenCaptionContext);
  const { isWide, gutter } = useLayout();

  return caption && !isWide ? (
    <Text variant="badge" style={[styles.caption, { paddingHorizontal: space(gutter) }]}>
      {caption}
    </Text>
  ) : null;
};

const styles = StyleSheet.create({
  caption: { flexShrink: 0, paddingVertical: space(1.5), backgroundColor: colors.rail },
});

export default ScreenCaption;
