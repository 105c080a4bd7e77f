export const BAND_TONES = {
  low: 'success',
  medium: 'warning',
  high: 'serious',
  stop: 'danger',
};
