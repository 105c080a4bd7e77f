import { siteOf } from '@fieldjob/domain/geo';
import { showToast } from '../../controls';
import { copyText } from '../../device/clipboard';
import { callNumber, openDirections } from '../../device/links';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'tickets');

const report = action => showToast(t(`failed.${action}`), { tone: 'danger' });

export const navigateToSite = async ticket =>
  (await openDirections(siteOf(ticket))) || report('navigate');

export const callSite = async ticket =>
  (await callNumber(ticket.contactPhone)) || report('call');

export const copyAddress = ticket =>
  copyText(ticket.siteAddress).then(
    () => showToast(t('copied')),
    () => report('copy'),
  );
