import { changedDetails } from '@fieldjob/domain/ticketChanges';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Box, Button, Card, Column, Text } from '../../../controls';
import { selectLatestTemplates } from '../../../store/records';
import { selectFormerDetails } from '../../../store/tickets/selectors';
import { markChangesRead } from '../../../store/tickets/thunks';
import { makeStyles } from '../../../theme';
import { changeText } from './changeText';
import { LongText } from './LongText';

const Change = ({ name, former, ticket }) => {
  const { t } = useTranslation('tickets');
  const styles = useStyles();
  const templates = useSelector(selectLatestTemplates);
  const [was, now] = changeText(name, former, ticket, templates);

  return (
    <Column gap="xs" role="group" aria-label={t(`detail.${name}`)}>
      <Text variant="label">{t(`detail.${name}`)}</Text>
      <Box style={styles.pair}>
        <Box style={[styles.side, styles.was]}>
          <Text variant="badge" color="muted">
            {t('changes.was')}
          </Text>
          <LongText color="muted" text={was || t('changes.nothing')} />
        </Box>
        <Box style={[styles.side, styles.now]}>
          <Text variant="badge" color="warning">
            {t('changes.now')}
          </Text>
          <LongText variant="strong" text={now || t('changes.nothing')} />
        </Box>
      </Box>
    </Column>
  );
};

const Changes = ({ former, ticket }) => {
  const { t } = useTranslation('tickets', { keyPrefix: 'changes' });
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const names = changedDetails(former, ticket);

  const markRead = () => dispatch(markChangesRead(ticket));
  // Still in focus, the screen was turned to another ticket by a notification, perhaps unseen.
  const onLeave = useEffectEvent(() => navigation.isFocused() || markRead());

  useEffect(() => () => onLeave(), []);

  return (
    names.length > 0 && (
      <Card tone="warning" title={t('title')}>
        {names.map(name => (
          <Change key={name} name={name} former={former} ticket={ticket} />
        ))}
        <Button variant="outlined" title={t('read')} onPress={markRead} />
      </Card>
    )
  );
};

/** Old beside new, until the engineer says that they have read it, or leaves the ticket. */
export const OfficeChanges = ({ ticket }) => {
  const former = useSelector(state => selectFormerDetails(state, ticket.id));

  return former ? <Changes former={former} ticket={ticket} /> : null;
};

const useStyles = makeStyles(
  ({ colors, tones, radius, spacing, textRoom }) => ({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    side: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: textRoom(120),
      padding: spacing.sm,
      borderRadius: radius.card,
    },
    was: { backgroundColor: colors.input },
    now: { backgroundColor: tones.warning.tint },
  }),
);
