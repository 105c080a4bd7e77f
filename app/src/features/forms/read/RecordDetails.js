import { isPosition, metersFromSite } from '@fieldjob/domain/geo';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, DetailRow, Rows } from '../../../controls';
import { formatDate, formatTime } from '../../../locales/format';
import { selectDelivery } from '../../../store/forms/selectors';
import { selectRecord } from '../../../store/records';
import { selectEngineer } from '../../../store/session/selectors';
import { distanceText } from '../../location/distanceText';

/** Who submitted a form, when, where, and on which version. */
export const RecordDetails = ({ submission, template }) => {
  const { t } = useTranslation('forms');
  const { ticketId, engineerName, submittedAt, lat, lng } = submission;
  const engineer = useSelector(selectEngineer);
  const ticket = useSelector(state => selectRecord(state, 'tickets', ticketId));
  const delivery = useSelector(state => selectDelivery(state, submission));

  const where = () => {
    if (!isPosition(submission)) return t('record.noPosition');
    const position = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
    const meters = ticket && metersFromSite(ticket, submission);
    return meters === undefined
      ? position
      : t('record.fromSite', { position, distance: distanceText(meters) });
  };

  return (
    <Card>
      <Rows>
        <DetailRow
          label={t('record.who')}
          value={engineerName ?? engineer.displayName}
        />
        <DetailRow
          label={t('record.when')}
          value={`${formatDate(submittedAt)}, ${formatTime(submittedAt)}`}
        />
        <DetailRow label={t('record.where')} value={where()} />
        <DetailRow
          label={t('record.template')}
          value={t('record.version', {
            name: template.name,
            version: template.version,
          })}
        />
        <DetailRow
          label={t('record.office')}
          value={t(`delivery.${delivery}`)}
        />
      </Rows>
    </Card>
  );
};
