export const CATEGORY_ICONS = {
  fuel: 'gas-station',
  parking: 'parking',
  materials: 'package-variant-closed',
  tools: 'tools',
  subsistence: 'silverware-fork-knife',
  accommodation: 'bed',
  other: 'receipt-text-outline',
};

export const STATE_TONES = {
  unfinished: 'warning',
  draft: 'warning',
  submitted: 'info',
  approved: 'success',
  rejected: 'danger',
};
