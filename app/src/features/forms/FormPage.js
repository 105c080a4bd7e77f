import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { List, Screen } from '../../controls';
import { KeyboardAwareScrollView } from '../../controls/keyboard';
import { selectRecord } from '../../store/records';
import { makeStyles } from '../../theme';

// A template with more fields than this draws only those near the screen.
const MOST_FIELDS_AT_ONCE = 50;
// Above the keyboard: the footer, and the error beneath the focused field.
const KEYBOARD_ROOM = 180;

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

/**
 * The screen around a form's `rows`, each `{id, type}`, with its children above
 * them. Its `ref` has `scrollToRow(id)`. Other props go to the Screen.
 */
export const FormPage = ({
  ref,
  form,
  template,
  rows,
  renderItem,
  children,
  ...screen
}) => {
  const styles = useStyles();
  const subject = useSelector(state => selectSubject(state, form));
  const scroller = useRef(null);
  const content = useRef(null);
  const views = useRef(new Map());
  const isLong = template.fields.length > MOST_FIELDS_AT_ONCE;

  const scrollToRow = id => {
    if (isLong) {
      const index = rows.findIndex(row => row.id === id);
      scroller.current.scrollToIndex({ index });
    } else {
      views.current
        .get(id)
        .measureLayout(content.current, (x, y) =>
          scroller.current.scrollTo({ y }),
        );
    }
  };

  useImperativeHandle(ref, () => ({ scrollToRow }));

  return (
    <Screen
      title={template.name}
      subtitle={subject}
      scroll={!isLong}
      scrollRef={scroller}
      {...screen}
    >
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
          {rows.map(item => (
            <View
              key={item.id}
              ref={view => {
                views.current.set(item.id, view);
              }}
              collapsable={false}
            >
              {renderItem({ item })}
            </View>
          ))}
        </View>
      )}
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({ rows: { gap: spacing.sm } }));
