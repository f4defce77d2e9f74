import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { space } from '../../styles/theme';
import Column from '../layout/Column';
import PagedList from './PagedList';

const GAP = space(3);
const FIRST_TILES = 12;

/** A PagedList of tiles, in as many columns as fit. */
const PagedGrid = ({ minTileWidth = 190, renderItem, ...props }) => {
  const [width, measure] = useWidth();
  const { fontScale } = useWindowDimensions();
  const columns = Math.max(Math.floor((width + GAP) / (minTileWidth * fontScale + GAP)), 1);
  const tileWidth = Math.floor((width + GAP) / columns) - GAP;
  const renderTile = useCallback(
    item => <View style={{ width: tileWidth }}>{renderItem(item)}</View>,
    [tileWidth, renderItem],
  );

  return (
    <Column grow onLayout={measure}>
      {(width > 0 || !props.query.data) && (
        <PagedList
          bare
          key={columns}
          numColumns={columns}
          initialNumToRender={Math.ceil(FIRST_TILES / columns)}
          maxToRenderPerBatch={2}
          columnWrapperStyle={columns > 1 ? styles.spaced : undefined}
          contentContainerStyle={styles.spaced}
          ItemSeparatorComponent={null}
          renderItem={renderTile}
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
