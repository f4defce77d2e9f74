export const STATUS_LOOKS = {
  draft: { tone: 'muted', icon: 'edit' },
  submitted: { tone: 'info', icon: 'send' },
  in_review: { tone: 'info', icon: 'fact-check' },
  ready: { tone: 'good', icon: 'shopping-bag' },
  partially_available: { tone: 'caution', icon: 'rule' },
  out_for_delivery: { tone: 'brand', icon: 'local-shipping' },
  completed: { tone: 'good', icon: 'check' },
  rejected: { tone: 'danger', icon: 'block' },
  cancelled: { tone: 'muted', icon: 'close' },
};
