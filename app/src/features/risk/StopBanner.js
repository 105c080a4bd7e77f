import { lockOf } from '@fieldjob/domain/forms/filling';
import { stopCauses } from '@fieldjob/domain/forms/risk';
import { isOpen } from '@fieldjob/domain/ticketStatus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, Icon, Row, Text } from '../../controls';
import {
  selectStandingStops,
  selectTemplateOf,
} from '../../store/forms/selectors';
import { selectSyncState } from '../../store/outbox';
import { makeStyles } from '../../theme';
import { causeText } from './causeText';

const Stop = ({ ticket, stop }) => {
  const { t } = useTranslation('risk');
  const styles = useStyles();
  const navigation = useNavigation();
  const template = useSelector(state => selectTemplateOf(state, stop));
  const isTold = useSelector(
    state => selectSyncState(state, 'submissions', stop.id) === 'synced',
  );
  const causes = template
    ? stopCauses(template, stop).map(causeText)
    : stop.stopCauses;

  const reassess = () =>
    navigation.navigate('Form', {
      templateId: stop.templateId,
      ticketId: ticket.id,
    });

  return (
    <Banner
      tone="danger"
      icon="hand-back-right"
      title={t('stopped.title')}
      message={causes.join('\n')}
      action={!lockOf(ticket) && { title: t('reassess'), onPress: reassess }}
    >
      <Row style={styles.office}>
        <Icon
          name={isTold ? 'check' : 'cloud-off-outline'}
          size={20}
          color="text"
        />
        <Text variant="label" style={styles.words}>
          {t(isTold ? 'stopped.told' : 'stopped.notTold')}
        </Text>
      </Row>
    </Banner>
  );
};

/** Each stop that holds a ticket up, and whether the office knows of it. */
export const StopBanner = ({ ticket }) => {
  const stops = useSelector(state => selectStandingStops(state, ticket));

  return (
    isOpen(ticket) &&
    stops.map(stop => <Stop key={stop.id} ticket={ticket} stop={stop} />)
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  office: { alignItems: 'flex-start', marginTop: spacing.xs },
  words: { flex: 1 },
}));
