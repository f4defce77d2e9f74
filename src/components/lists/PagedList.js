import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { itemsOf } from '../../api/api';
import { colors, radii, SHRINKS_FIRST } from '../../styles/theme';
import Button from '../controls/Button';
import Divider from '../layout/Divider';
import Scroll from '../layout/Scroll';
import QueryView from '../states/QueryView';

// With the bars above a list, about one row shows for this much of the window's height.
const HEIGHT_PER_ROW = 80;

const HEAD = {};

const Item = memo(({ item, render }) => render(item));

/**
 * The rows of a `pagedQuery`, loading more as they scroll. It belongs in a `fixed` Screen or Dialog.
 * While `renderItem` stays the same function, only rows that changed are drawn again.
 * `head` stays in view above the rows. They stand on a card, unless `bare`.
 */
const PagedList = ({
  query,
  renderItem,
  head,
  bare,
  empty,
  staleMessage,
  keyOf = item => item.id,
  ...props
}) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  return (
    <QueryView keepPrevious query={query} staleMessage={staleMessage}>
      {data =>
        data.pages[0].items.length === 0 ? (
          <Scroll>{empty}</Scroll>
        ) : (
          <FlatList
            tabIndex={0}
            data={head ? [HEAD, ...itemsOf(data)] : itemsOf(data)}
            keyExtractor={(item, index) => (item === HEAD ? 'head' : keyOf(item, index))}
            renderItem={({ item }) =>
              item === HEAD ? head : <Item item={item} render={renderItem} />
            }
            stickyHeaderIndices={head && [props.ListHeaderComponent ? 1 : 0]}
            initialNumToRender={Math.ceil(height / HEIGHT_PER_ROW)}
            maxToRenderPerBatch={5}
            windowSize={5}
            onEndReached={query.isError ? undefined : loadMore}
            onEndReachedThreshold={0.5}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            ListFooterComponent={
              query.hasNextPage ? (
                <Button
                  kind="link"
                  label={t('common.loadMore')}
                  busy={query.isFetchingNextPage}
                  onPress={loadMore}
                />
              ) : null
            }
            style={[SHRINKS_FIRST, !bare && styles.card]}
            {...props}
          />
        )
      }
    </QueryView>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 0, borderRadius: radii.card, backgroundColor: colors.card },
});

export default PagedList;
