import { toMiles } from '@fieldjob/domain/geo';
import { i18n } from '../../locales/i18n';

export const JOURNEY_ICONS = {
  work: 'briefcase-outline',
  private: 'home-outline',
};

export const milesText = meters =>
  i18n.t('mileage:miles', { miles: toMiles(meters) });
