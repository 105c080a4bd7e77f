import { toMiles } from '@fieldjob/domain/geo';
import { i18n } from '../../locales/i18n';

const MOST_METERS_SHOWN = 1000;

/** 80 m for a walk, 5.2 miles for a drive. */
export const distanceText = meters =>
  meters < MOST_METERS_SHOWN
    ? i18n.t('location:meters', { meters: Math.round(meters) })
    : i18n.t('location:miles', { count: Number(toMiles(meters)) });
