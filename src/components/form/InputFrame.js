import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, space, tones } from '../../styles/theme';
import Text from '../display/Text';
import Column from '../layout/Column';
import FieldNote from './FieldNote';

export const LABEL_RISE = 10;

/** The outline of an input, with its label floating on the top edge. It belongs on white. */
const InputFrame = ({ label, error, hint, hasFocus, children }) => {
  const { scaled } = useLayout();
  const labelGrowth = scaled(LABEL_RISE) - LABEL_RISE;
  const tone = (error && 'danger') || (hasFocus && 'brand') || undefined;

  return (
    <Column gap={1}>
      <View
        style={[
          styles.frame,
          { marginTop: labelGrowth, paddingVertical: labelGrowth },
          tone && { borderColor: tones[tone].color },
        ]}
      >
        {children}
        <Text
          aria-hidden
          variant="secondary"
          tone={tone}
          numberOfLines={1}
          style={[styles.label, { top: -scaled(LABEL_RISE) }]}
        >
          {label}
        </Text>
      </View>
      <FieldNote error={error} hint={hint} />
    </Column>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: 56,
    paddingLeft: space(4),
    paddingRight: space(1),
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  label: {
    position: 'absolute',
    left: space(3),
    maxWidth: '92%',
    paddingHorizontal: space(1),
    borderRadius: radii.badge,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});

export default InputFrame;
