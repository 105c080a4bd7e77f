import { useCallback, useContext, useMemo } from 'react';
import { makeStyles } from '../theme';
import { BottomClearance } from './BottomClearance';
import { Box } from './primitives';
import { PullToRefresh } from './PullToRefresh';
import { SectionHeading } from './SectionHeading';
import { VirtualList } from './VirtualList';

class Heading {
  constructor(section) {
    this.section = section;
  }
}

const rowsOf = sections =>
  sections.flatMap(section => [new Heading(section), ...section.data]);
const idOf = item => item.id;

/** Names each row by its place among those of its type. */
const placesOf = (rows, typeOf) => {
  const counts = {};
  return rows.map(typeOf).map(type => {
    counts[type] = (counts[type] ?? 0) + 1;
    return `${type}:${counts[type]}`;
  });
};

// Left on, a list that is filtered or sorted would chase its old first row.
const startFromTop = { disabled: true };

/**
 * Takes `data`, or `sections` of `{key?, title, detail?, data}`. Other props go
 * to FlashList. Rows are recycled, so a row must keep no state of its own.
 * `keyedByPlace` rewords the rows in view, and does not replace them, as a search changes.
 */
export const List = ({
  data,
  sections,
  renderItem,
  keyExtractor = idOf,
  keyedByPlace,
  getItemType,
  header,
  empty,
  onRefresh,
  ...props
}) => {
  const styles = useStyles();
  const paddingBottom = useContext(BottomClearance);
  const rows = useMemo(
    () => (sections ? rowsOf(sections) : data),
    [sections, data],
  );

  const typeOf = useCallback(
    row =>
      row instanceof Heading ? 'heading' : (getItemType?.(row) ?? 'item'),
    [getItemType],
  );
  const places = useMemo(
    () => keyedByPlace && placesOf(rows, typeOf),
    [keyedByPlace, rows, typeOf],
  );
  const keyOf = useCallback(
    (row, index) => {
      if (places) return places[index];
      return row instanceof Heading
        ? `heading:${row.section.key ?? row.section.title}`
        : keyExtractor(row);
    },
    [places, keyExtractor],
  );
  const renderRow = useCallback(
    info => (
      <Box style={styles.row}>
        {info.item instanceof Heading ? (
          <SectionHeading
            title={info.item.section.title}
            detail={info.item.section.detail}
          />
        ) : (
          renderItem(info)
        )}
      </Box>
    ),
    [renderItem, styles],
  );

  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={
        <Box style={header ? styles.header : styles.noHeader}>{header}</Box>
      }
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={startFromTop}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  header: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.sm },
  noHeader: { height: spacing.sm },
}));
