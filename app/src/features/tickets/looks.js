export const STATUS_TONES = {
  assigned: 'neutral',
  travelling: 'info',
  on_site: 'info',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'danger',
  removed: 'neutral',
};

export const PRIORITY_LOOKS = {
  low: { tone: 'muted' },
  normal: { tone: 'muted' },
  high: { tone: 'serious', edge: 'serious' },
  urgent: { tone: 'danger', edge: 'danger' },
};

export const MARK_LOOKS = {
  new: { tone: 'info' },
  changed: { tone: 'warning' },
  overdue: { tone: 'danger', soft: true },
  stopped: { tone: 'danger' },
  hold: { tone: 'warning', soft: true },
  declined: { tone: 'warning', soft: true },
  pending: { tone: 'neutral', soft: true },
  refused: { tone: 'danger', soft: true },
};

export const statusOf = ticket => (ticket.removed ? 'removed' : ticket.status);
