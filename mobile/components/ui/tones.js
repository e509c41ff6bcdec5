/** What a pill or a notice looks like in each tone. `color` is for its icon. */
export const TONES = {
  neutral: { ground: 'bg-neutral-soft', text: 'text-label', color: 'label', icon: 'information-circle' },
  brand: { ground: 'bg-blush', text: 'text-heading', color: 'heading', icon: 'information-circle' },
  info: { ground: 'bg-info-soft', text: 'text-info', color: 'info', icon: 'information-circle' },
  good: { ground: 'bg-good-soft', text: 'text-good', color: 'good', icon: 'checkmark-circle' },
  warn: { ground: 'bg-warn-soft', text: 'text-warn', color: 'warn', icon: 'warning' },
  bad: { ground: 'bg-bad-soft', text: 'text-bad', color: 'bad', icon: 'alert-circle' },
};
