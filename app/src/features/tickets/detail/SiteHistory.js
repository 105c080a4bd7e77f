import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Column,
  Row,
  Rows,
  Text,
} from '../../../controls';
import { formatDate } from '../../../locales/format';
import { makeStyles } from '../../../theme';
import { VisitRisks } from '../../risk/VisitRisks';
import { LongText } from './LongText';

const Visit = ({ visit }) => {
  const { t } = useTranslation('tickets');
  const styles = useStyles();
  const { finishedAt, ending, reference, engineerName, description } = visit;

  return (
    <Column style={styles.visit}>
      <Column gap="none">
        <Row wrap spread gap="xs">
          <Text variant="strong">{formatDate(finishedAt)}</Text>
          <Badge
            soft
            tone={ending === 'completed' ? 'success' : 'neutral'}
            label={t(`history.ending.${ending}`)}
          />
        </Row>
        <Text variant="secondary" color="muted">
          {`${engineerName} · ${reference}`}
        </Text>
      </Column>
      {description ? <LongText text={description} /> : null}
      {visit.notes.map((note, index) => (
        <Column key={index} gap="none" style={styles.note}>
          <Text variant="label" color="muted">
            {t(`status:note.${note.kind}`)}
          </Text>
          {note.body ? <LongText text={note.body} /> : null}
        </Column>
      ))}
      <VisitRisks visit={visit} />
    </Column>
  );
};

/** The last visit to a site, and any that was stopped, with the others a tap away. */
export const SiteHistory = ({ visits = [] }) => {
  const { t } = useTranslation('tickets', { keyPrefix: 'history' });
  const [showsAll, setShowsAll] = useState(false);
  const shown = visits.filter(
    (visit, index) => showsAll || index === 0 || visit.stops.length > 0,
  );

  return (
    <Card title={t('title')}>
      {visits.length === 0 ? (
        <Text color="muted">{t('empty')}</Text>
      ) : (
        <Rows>
          {shown.map(visit => (
            <Visit key={`${visit.ticketId}/${visit.visit}`} visit={visit} />
          ))}
        </Rows>
      )}
      {shown.length < visits.length && (
        <Button
          variant="outlined"
          title={t('earlier', { count: visits.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  visit: { paddingVertical: spacing.sm },
  note: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.input,
  },
}));
