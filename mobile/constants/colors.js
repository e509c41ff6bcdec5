/** Every colour, named once. Tailwind makes classes of them (`bg-brand`); props that take a value read them here. */
export const COLORS = {
  brand: '#e11d48', // rose-600
  heading: '#be123c', // rose-700
  blush: '#fff1f2', // rose-50
  petal: '#fecdd3', // rose-200
  tab: '#b91c1c', // red-700
  ground: '#f9fafb', // gray-50
  surface: '#ffffff',
  line: '#d1d5db', // gray-300
  hairline: '#e5e7eb', // gray-200
  ink: '#111827', // gray-900
  label: '#4b5563', // gray-600
  muted: '#6b7280', // gray-500
  good: '#166534', // green-800
  'good-soft': '#dcfce7',
  warn: '#92400e', // amber-800
  'warn-soft': '#fef3c7',
  caution: '#fbbf24', // amber-400
  bad: '#b91c1c', // red-700
  'bad-soft': '#fee2e2',
  info: '#075985', // sky-800
  'info-soft': '#e0f2fe',
  'neutral-soft': '#f3f4f6',
};
