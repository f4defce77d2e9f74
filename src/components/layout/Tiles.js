import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { space } from '../../styles/theme';
import Row from './Row';

// From the end, so that an odd one out is the first.
const inPairs = tiles =>
  tiles.length > 0 ? [...inPairs(tiles.slice(0, -2)), tiles.slice(-2)] : [];

const TileRow = props => <Row wrap gap={2} align="stretch" {...props} />;

/**
 * Fills rows with tiles, and wraps them in pairs so that the last is not left alone: five make 3 + 2.
 * An even number line up in two columns where the room holds two of `tileWidth`, but not two pairs.
 */
const Tiles = ({ tileWidth = 200, padding = 0, children, ...props }) => {
  const { scaled } = useLayout();
  const [width, setWidth] = useState(0);
  const tiles = Children.toArray(children);
  const abreast = width / scaled(tileWidth);
  const isGrid = tiles.length % 2 === 0 && abreast >= 2 && (abreast < 4 || tiles.length === 2);

  return (
    <TileRow
      {...props}
      padding={padding}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2 * space(padding))}
    >
      {inPairs(tiles).map(pair => (
        <TileRow
          key={pair[0].key}
          style={[styles.pair, { flexGrow: pair.length }, isGrid && styles.line]}
        >
          {pair.map(tile => (
            <View key={tile.key} style={[styles.cell, isGrid && styles.half]}>
              {tile}
            </View>
          ))}
        </TileRow>
      ))}
    </TileRow>
  );
};

const styles = StyleSheet.create({
  pair: { flexShrink: 1, alignContent: 'stretch' },
  line: { width: '100%' },
  cell: { flexGrow: 1, flexShrink: 1 },
  half: { flexBasis: 0 },
});

export default Tiles;
