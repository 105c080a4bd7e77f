import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { ListRow } from '../../controls';
import { openLink } from '../../device/links';
import { makeStyles } from '../../theme';

const hostOf = url =>
  url
    .split(/[/?#\\]/)[2]
    .split('@')
    .pop();

/** A picture inside the article shows. One on another host is only offered, by name. */
export const ArticleImage = ({ src, alt, isRemote }) => {
  const { t } = useTranslation('knowledge', { keyPrefix: 'image' });
  const styles = useStyles();
  const title = alt || t('unnamed');

  if (src.startsWith('data:image/')) {
    return (
      <Image
        role="img"
        aria-label={title}
        source={{ uri: src }}
        resizeMode="contain"
        style={styles.picture}
      />
    );
  }
  return (
    <ListRow
      icon={isRemote ? 'image-outline' : 'image-off-outline'}
      tone={isRemote ? 'info' : 'neutral'}
      title={title}
      subtitle={isRemote ? t('open', { host: hostOf(src) }) : t('missing')}
      onPress={isRemote ? () => openLink(src) : undefined}
      style={styles.offer}
    />
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  picture: { width: '100%', aspectRatio: 4 / 3 },
  offer: {
    width: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
