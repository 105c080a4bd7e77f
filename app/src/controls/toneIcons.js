export const toneIcons = {
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  serious: 'alert',
  danger: 'alert-octagon',
  neutral: 'information',
};
