import { isValidElement, memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Text from '../display/Text';
import PagedList from './PagedList';

const Cells = ({ columns, contentOf }) =>
  columns.map(column => (
    <View
      key={column.title}
      style={[
        { flex: column.weight ?? 1 },
        column.isNumber ? styles.number : column.isSetApart && styles.setApart,
      ]}
    >
      {contentOf(column)}
    </View>
  ));

const cellOf = ({ render, detail, tone }, item) => {
  const content = render(item);
  const words = detail?.(item);

  return isValidElement(content) ? (
    content
  ) : (
    <>
      <Text bold={Boolean(detail)} tone={tone?.(item)}>
        {content ?? '–'}
      </Text>
      {words ? <Text variant="secondary">{words}</Text> : null}
    </>
  );
};

const titleOf = column => (
  <Text variant="secondary" bold align={column.isNumber ? 'right' : undefined}>
    {column.title}
  </Text>
);

const TableRow = memo(({ item, columns, isSelected, onPress }) => {
  const Line = onPress ? Touchable : View;

  return (
    <Line
      onPress={onPress && (() => onPress(item))}
      style={[styles.line, isSelected && styles.selected]}
    >
      <Cells columns={columns} contentOf={column => cellOf(column, item)} />
    </Line>
  );
});

/**
 * A PagedList in columns, each `{title, render, weight, isNumber, isMinor}`. Minor ones hide at phone width.
 * A column's `detail(item)` is a second line, and its `tone(item)` colours the first.
 */
const PagedTable = ({ columns, onPress, selectedId, summary, ...props }) => {
  const { isPhone } = useLayout();
  const press = useLatestCallback(onPress);
  const shown = useMemo(
    () =>
      isPhone
        ? columns.filter(column => !column.isMinor)
        : columns.map((column, index) => ({ ...column, isSetApart: columns[index - 1]?.isNumber })),
    [columns, isPhone],
  );

  return (
    <PagedList
      ListHeaderComponent={summary}
      head={
        <View style={[styles.line, styles.head]}>
          <Cells columns={shown} contentOf={titleOf} />
        </View>
      }
      renderItem={item => (
        <TableRow
          item={item}
          columns={shown}
          isSelected={Boolean(selectedId) && item.id === selectedId}
          onPress={onPress && press}
        />
      )}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(4),
    minHeight: 56,
    paddingHorizontal: space(4),
    paddingVertical: space(2),
  },
  head: { minHeight: 40, backgroundColor: colors.card },
  number: { alignItems: 'flex-end' },
  // Or 78 beside Oct 2027 would read as one date.
  setApart: { paddingLeft: space(3) },
  selected: { backgroundColor: colors.brandTint },
});

export default PagedTable;
