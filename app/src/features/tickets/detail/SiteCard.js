import { isPosition, siteOf } from '@fieldjob/domain/geo';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconButton, Row, Rows, Text } from '../../../controls';
import { formatAddress } from '../../../locales/format';
import { makeStyles } from '../../../theme';
import { PlaceMap } from '../../location/PlaceMap';
import { useSteadyPosition } from '../useSteadyPosition';
import { callSite, copyAddress } from '../siteActions';
import { LongText } from './LongText';

const Fact = ({ label, action, children }) => {
  const styles = useStyles();

  return (
    <Row style={styles.fact}>
      <Column grow gap="none">
        <Text variant="secondary" color="muted">
          {label}
        </Text>
        {children}
      </Column>
      {action && <IconButton {...action} />}
    </Row>
  );
};

export const SiteCard = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  const { siteAddress, contactName, contactPhone, accessNotes } = ticket;
  const site = useMemo(() => siteOf(ticket), [ticket]);
  const here = useSteadyPosition(ticket.status === 'assigned');
  // On the way, the progress panel has the map.
  const hasMap = isPosition(site) && ticket.status !== 'travelling';

  const copy = {
    icon: 'content-copy',
    label: t('action.copy'),
    onPress: () => copyAddress(ticket),
  };
  const call = contactPhone && {
    icon: 'phone',
    label: t('action.callNumber', { number: contactPhone }),
    onPress: () => callSite(ticket),
  };

  return (
    <Card title={t('site')}>
      {hasMap && <PlaceMap site={site} position={here} height={200} />}
      <Rows>
        <Fact label={t('detail.address')} action={copy}>
          <Text selectable>{formatAddress(siteAddress)}</Text>
        </Fact>
        {accessNotes ? (
          <Fact label={t('detail.access')}>
            <LongText text={accessNotes} />
          </Fact>
        ) : null}
        <Fact label={t('detail.contact')} action={call}>
          {contactName ? <Text selectable>{contactName}</Text> : null}
          <Text selectable color={contactPhone ? 'text' : 'muted'}>
            {contactPhone ?? t('noPhone')}
          </Text>
        </Fact>
      </Rows>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  fact: { paddingVertical: spacing.sm },
}));
