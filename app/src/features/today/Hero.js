import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Box,
  Column,
  IconButton,
  Row,
  ScreenTitle,
  Text,
} from '../../controls';
import { formatLongDay } from '../../locales/format';
import { selectUnreadCount } from '../../store/messages/selectors';
import { selectEngineer } from '../../store/session/selectors';
import { makeStyles } from '../../theme';
import { MenuButton } from './Shortcuts';
import { SyncPill } from './SyncPill';

// The card beneath rises this far into the hero.
const OVERLAP = 32;

const partOfDay = now => {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
};

export const Hero = ({ now }) => {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const navigation = useNavigation();
  const name = useSelector(state => selectEngineer(state)?.displayName ?? '');
  const unread = useSelector(selectUnreadCount);

  return (
    <Box style={styles.hero}>
      <Row gap="none" style={styles.top}>
        <Column grow gap="none">
          <ScreenTitle variant="hero">{t('title')}</ScreenTitle>
        </Column>
        <IconButton
          icon="magnify"
          label={t('find')}
          color="onPrimary"
          onPress={() => navigation.navigate('Tickets')}
        />
        <IconButton
          icon="bell-outline"
          label={t('inbox')}
          count={unread}
          color="onPrimary"
          onPress={() => navigation.navigate('Messages')}
        />
        <IconButton
          icon="cog-outline"
          label={t('settings')}
          color="onPrimary"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Row wrap>
        <Box style={styles.greeting}>
          <Text variant="header" color="onPrimary">
            {t(`greeting.${partOfDay(now)}`, { name: name.split(' ')[0] })}
          </Text>
          <Text variant="secondary" color="onPrimaryMuted">
            {formatLongDay(now)}
          </Text>
        </Box>
        <MenuButton />
      </Row>
      <SyncPill />
    </Box>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing, textRoom }) => ({
  hero: {
    margin: -spacing.md,
    marginBottom: -spacing.md - OVERLAP,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs + OVERLAP,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.primary,
  },
  greeting: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(150) },
  top: { marginRight: -spacing.md },
}));
