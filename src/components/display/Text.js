import { Children, memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { fonts, tones, typography } from '../../styles/theme';
import { keepTogether } from '../../utils/keepTogether';

const unbroken = child => (typeof child === 'string' ? keepTogether(child) : child);

/** `variant` is a size from the theme and `tone` a colour. `grow` makes it take a row's spare width and wrap. */
const Text = ({
  variant = 'body',
  tone = variant === 'secondary' ? 'muted' : 'plain',
  bold,
  align,
  grow,
  style,
  children,
  ...props
}) => (
  <NativeText
    style={[
      styles.base,
      styles[variant],
      styles[tone],
      bold && styles.bold,
      styles[align],
      grow && styles.grow,
      style,
    ]}
    {...props}
  >
    {Array.isArray(children) ? Children.map(children, unbroken) : unbroken(children)}
  </NativeText>
);

const styles = StyleSheet.create({
  ...Object.fromEntries(
    Object.entries(typography).map(([variant, font]) => [
      variant,
      { ...font, lineHeight: Math.round(font.fontSize * 1.3) },
    ]),
  ),
  ...Object.fromEntries(Object.entries(tones).map(([tone, { color }]) => [tone, { color }])),
  base: { flexShrink: 1 },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});

export default memo(Text);
