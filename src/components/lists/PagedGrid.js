import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../styles/theme';
import Column from '../layout/Column';
import PagedList from './PagedList';

const GAP = space(3);

/** A PagedList of tiles, in as many columns as fit. */
const PagedGrid = ({ minTileWidth = 190, renderItem, ...props }) => {
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const columns = Math.max(Math.floor((width + GAP) / (minTileWidth * fontScale + GAP)), 1);
  const tileSize = { width: Math.floor((width + GAP) / columns) - GAP };

  return (
    // A hidden screen measures zero, which must not reset the grid.
    <Column
      grow
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <PagedList
          key={columns}
          numColumns={columns}
          initialNumToRender={5}
          columnWrapperStyle={columns > 1 ? styles.spaced : undefined}
          contentContainerStyle={styles.spaced}
          ItemSeparatorComponent={null}
          renderItem={item => <View style={tileSize}>{renderItem(item)}</View>}
          {...props}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  spaced: { gap: GAP },
});

export default PagedGrid;
