import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

// Most views are Columns, and a few dozen styles serve them all.
const styleFor = weakMapMemoize(
  (gap, padding, alignItems, justifyContent, grow) =>
    StyleSheet.create({
      column: {
        rowGap: space(gap),
        columnGap: space(gap),
        padding: padding ? space(padding) : undefined,
        alignItems,
        justifyContent,
        flex: grow ? 1 : undefined,
      },
    }).column,
);

/** Stacks its children. `gap` and `padding` count steps of spacing, and `grow` takes the spare room. */
const Column = ({ gap = 3, padding, align, justify, grow, style, ...props }) => (
  <View style={[styleFor(gap, padding, align, justify, grow), style]} {...props} />
);

export default Column;
