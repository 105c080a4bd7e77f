import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Dimensions, Platform, View } from 'react-native';
import { useSelector } from 'react-redux';
import { List, Screen, SecondTapGuard, useLater } from '../../controls';
import { KeyboardAwareScrollView } from '../../controls/keyboard';
import { selectRecord } from '../../store/records';
import { makeStyles } from '../../theme';

// A template with more fields than this draws only those near the screen.
const MOST_FIELDS_AT_ONCE = 50;
// Above the keyboard: the footer, and the error beneath the focused field.
const KEYBOARD_ROOM = 180;
const HEADER_HEIGHT = 56;

const KeyboardScroller = props => (
  <KeyboardAwareScrollView bottomOffset={KEYBOARD_ROOM} {...props} />
);
// Rows above are measured only as they are drawn, which must not move the page.
const HOLD_POSITION = { disabled: false };
const typeOf = row => row.type;

const selectSubject = (state, { ticketId, vehicleId }) => {
  const ticket = selectRecord(state, 'tickets', ticketId);
  return ticket
    ? `${ticket.reference} · ${ticket.customerName}`
    : selectRecord(state, 'vehicles', vehicleId)?.registration;
};

const rowsInFirstScreenful = (rows, minHeightAround) => {
  let room = Dimensions.get('window').height - HEADER_HEIGHT - minHeightAround;
  const last = rows.findIndex(row => (room -= row.minHeight) <= 0);
  return last < 0 ? Infinity : last + 1;
};

const PageRow = memo(({ item, renderItem, views }) => {
  const styles = useStyles();

  const keep = view => {
    views.set(item.id, view);
  };

  return (
    <View ref={keep} collapsable={false} style={styles.row}>
      {renderItem({ item })}
    </View>
  );
});

/**
 * The screen around a form's `rows`, each `{id, type, minHeight}`, with its
 * children above them. It opens with the rows that could be in sight, given the
 * `minHeightAround` of its toolbar, children and footer, and then draws the rest.
 * Its `ref` has `scrollToRow(id)`. Other props go to the Screen.
 */
export const FormPage = ({
  ref,
  form,
  template,
  rows,
  renderItem,
  minHeightAround = 0,
  children,
  ...screen
}) => {
  const styles = useStyles();
  const subject = useSelector(state => selectSubject(state, form));
  const scroller = useRef(null);
  const content = useRef(null);
  const [views] = useState(() => new Map());
  const [target, setTarget] = useState(null);
  const drawn = useLater(Infinity, rowsInFirstScreenful(rows, minHeightAround));
  const isLong = template.fields.length > MOST_FIELDS_AT_ONCE;

  const scrollToRow = id => {
    if (!isLong) return setTarget({ id });
    const index = rows.findIndex(row => row.id === id);
    scroller.current.scrollToIndex({ index });
  };

  useImperativeHandle(ref, () => ({ scrollToRow }));
  useEffect(() => {
    views
      .get(target?.id)
      ?.measureLayout(content.current, (x, y) =>
        scroller.current.scrollTo({ y }),
      );
  }, [views, target]);

  return (
    <Screen
      title={template.name}
      subtitle={subject}
      scroll={!isLong}
      scrollRef={scroller}
      {...screen}
    >
      <SecondTapGuard style={isLong && styles.fill}>
        {isLong ? (
          <List
            ref={scroller}
            data={rows}
            header={children}
            renderItem={renderItem}
            getItemType={typeOf}
            maintainVisibleContentPosition={HOLD_POSITION}
            renderScrollComponent={KeyboardScroller}
          />
        ) : (
          <View ref={content} collapsable={false} style={styles.rows}>
            {children}
            {(target ? rows : rows.slice(0, drawn)).map(item => (
              <PageRow key={item.id} {...{ item, renderItem, views }} />
            ))}
          </View>
        )}
      </SecondTapGuard>
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  fill: { flex: 1 },
  rows: { gap: spacing.sm },
  // A browser can then move a row without painting it again. The margin is for its shadow.
  row: {
    ...Platform.select({
      web: { contain: 'content', overflowClipMargin: '4px' },
    }),
  },
}));
