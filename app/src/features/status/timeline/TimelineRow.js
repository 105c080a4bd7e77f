import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Box, Column, Icon, IconDisc, Row, Text } from '../../../controls';
import { formatTime } from '../../../locales/format';
import { problemText } from '../../../locales/problemText';
import { selectUnsentWrite } from '../../../store/outbox';
import { makeStyles } from '../../../theme';
import { MediaGrid } from '../../media/MediaGrid';
import { headingOf, placeOf, warningsOf } from './timelineText';

const SYNC_LOOKS = {
  held: { icon: 'clock-outline', color: 'muted' },
  pending: { icon: 'cloud-upload-outline', color: 'warning' },
  refused: { icon: 'alert-circle-outline', color: 'danger' },
  synced: { icon: 'check-all', color: 'muted' },
};

const Remark = ({ icon, color, children }) => (
  <Row gap="xs">
    <Icon name={icon} size={16} color={color} />
    <Column grow>
      <Text variant="secondary" color={color}>
        {children}
      </Text>
    </Column>
  </Row>
);

export const TimelineRow = memo(
  ({ ticket, collection, record, about, isLast }) => {
    const { t } = useTranslation('status');
    const styles = useStyles();
    const write = useSelector(state =>
      selectUnsentWrite(state, collection, record.id),
    );

    const syncState = write?.state ?? 'synced';
    const { title, icon, ...look } = headingOf(collection, record, about);
    const place = placeOf(record, ticket, syncState === 'held');
    const warnings = write?.problem
      ? [problemText(write.problem)]
      : warningsOf(record, ticket);
    const isColleagues =
      record.engineerName && record.engineerId !== ticket.assignedEngineerId;

    return (
      <Box role="listitem" style={styles.row}>
        <Box style={styles.rail}>
          <IconDisc name={icon} size={30} {...look} />
          {!isLast && <Box style={styles.line} />}
        </Box>
        <Column grow gap="none" style={[styles.words, isLast && styles.last]}>
          <Row spread style={styles.heading}>
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            <Text variant="secondary" color="muted">
              {formatTime(record.at)}
            </Text>
          </Row>
          {record.body ? <Text>{record.body}</Text> : null}
          {place ? (
            <Text variant="secondary" color="muted">
              {place}
            </Text>
          ) : null}
          {warnings.map(warning => (
            <Remark key={warning} icon="alert-outline" color="warning">
              {warning}
            </Remark>
          ))}
          {record.id && (
            <Remark {...SYNC_LOOKS[syncState]}>
              {isColleagues
                ? t('sync.by', { name: record.engineerName })
                : t(`sync.${syncState}`)}
            </Remark>
          )}
          {record.mediaIds?.length > 0 && (
            <Box style={styles.photos}>
              <MediaGrid mediaIds={record.mediaIds} />
            </Box>
          )}
        </Column>
      </Box>
    );
  },
);

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  last: { paddingBottom: 0 },
  heading: { alignItems: 'baseline' },
  title: { flexShrink: 1 },
  photos: { marginVertical: spacing.xs },
}));
