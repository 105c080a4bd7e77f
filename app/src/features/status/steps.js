export const STEP_ICONS = {
  travelling: 'car',
  on_site: 'map-marker-check',
  in_progress: 'wrench',
  completed: 'check',
};
