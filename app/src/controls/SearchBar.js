import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isLineShort, makeStyles } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

export const SearchBar = memo(
  ({ label, placeholder = label, value, onChangeText }) => {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
      <InputBox
        role="searchbox"
        aria-label={label}
        placeholder={isLineShort() ? label : placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        boxStyle={styles.pill}
        leading={<Icon name="magnify" />}
        trailing={
          value ? (
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('clearSearch')}
              onPress={() => onChangeText('')}
            />
          ) : null
        }
      />
    );
  },
);

const useStyles = makeStyles(({ colors, target }) => ({
  pill: {
    borderRadius: target.main / 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
