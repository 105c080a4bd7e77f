import { stopCauses } from '@fieldjob/domain/forms/risk';
import { isOpen } from '@fieldjob/domain/ticketStatus';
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

const Stop = ({ stop }) => {
  const { t } = useTranslation('risk');
  const styles = useStyles();
  const template = useSelector(state => selectTemplateOf(state, stop));
  const isTold = useSelector(
    state => selectSyncState(state, 'submissions', stop.id) === 'synced',
  );
  const causes = template
    ? stopCauses(template, stop).map(causeText)
    : stop.stopCauses;

  return (
    <Banner
      tone="danger"
      icon="hand-back-right"
      title={t('stopped.title')}
      message={causes.join('\n')}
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
    isOpen(ticket) && stops.map(stop => <Stop key={stop.id} stop={stop} />)
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  office: { alignItems: 'flex-start', marginTop: spacing.xs },
  words: { flex: 1 },
}));
