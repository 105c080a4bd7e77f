import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Rows } from './Rows';
import { Sheet } from './Sheet';

/**
 * `items` are `{label, onPress, icon?, hint?, tone?, selected?, key?}`; falsy
 * ones are left out. Choosing one closes the sheet first.
 */
export const MenuSheet = ({ items, onClose, ...sheet }) => {
  const choose = item => {
    onClose();
    item.onPress();
  };

  return (
    <Sheet onClose={onClose} {...sheet}>
      <Rows>
        {items.filter(Boolean).map(item => (
          <ListRow
            key={item.key ?? item.label}
            role={item.selected === undefined ? 'button' : 'radio'}
            aria-checked={item.selected}
            title={item.label}
            subtitle={item.hint}
            icon={item.icon}
            tone={item.tone}
            chevron={false}
            trailing={item.selected && <Icon name="check" />}
            onPress={() => choose(item)}
          />
        ))}
      </Rows>
    </Sheet>
  );
};
