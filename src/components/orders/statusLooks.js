export const STATUS_LOOKS = {
  draft: { tone: 'muted', icon: 'pencil' },
  submitted: { tone: 'info', icon: 'send' },
  in_review: { tone: 'info', icon: 'clipboard-check' },
  ready: { tone: 'good', icon: 'shopping' },
  partially_available: { tone: 'caution', icon: 'list-status' },
  out_for_delivery: { tone: 'brand', icon: 'truck' },
  completed: { tone: 'good', icon: 'check' },
  rejected: { tone: 'danger', icon: 'cancel' },
  cancelled: { tone: 'muted', icon: 'close' },
};
