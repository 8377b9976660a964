// Each tone has a `mark` for dots and lines, `text` that reads on its `tint` and on the page, and a
// `solid` that carries white text.
export const light = {
  dark: false,
  colors: {
    page: '#ffffff',
    card: '#f8fafc',
    border: '#e5e5e5',
    fieldBorder: '#d4d4d4',
    text: '#1e293b',
    secondary: '#64748b',
    disabled: '#94a3b8',
    brand: '#0ea5e9',
    onSolid: '#ffffff',
    scrim: 'rgba(15, 23, 42, 0.55)',
  },
  tones: {
    brand: { mark: '#0ea5e9', text: '#0369a1', tint: '#e0f2fe', solid: '#0369a1' },
    good: { mark: '#22c55e', text: '#15803d', tint: '#f0fdf4', solid: '#15803d' },
    warning: { mark: '#f59e0b', text: '#b45309', tint: '#fffbeb', solid: '#b45309' },
    danger: { mark: '#ef4444', text: '#b91c1c', tint: '#fef2f2', solid: '#b91c1c' },
    neutral: { mark: '#94a3b8', text: '#475569', tint: '#edf1f6', solid: '#475569' },
  },
  series: ['#0ea5e9', '#d97706', '#7c3aed', '#0f766e'],
  gradient: ['#0277b6', '#075985'],
};

export const dark = {
  dark: true,
  colors: {
    page: '#151718',
    card: '#1e2225',
    border: '#30363b',
    fieldBorder: '#4b545c',
    text: '#ecedee',
    secondary: '#a3aeba',
    disabled: '#6b7681',
    brand: '#38bdf8',
    onSolid: '#ffffff',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    brand: { ...light.tones.brand, mark: '#38bdf8', text: '#7dd3fc', tint: '#0c3044' },
    good: { ...light.tones.good, text: '#86efac', tint: '#12301e' },
    warning: { ...light.tones.warning, text: '#fcd34d', tint: '#38290b' },
    danger: { ...light.tones.danger, text: '#fca5a5', tint: '#3b1717' },
    neutral: { ...light.tones.neutral, mark: '#6b7681', text: '#c3ccd6', tint: '#2a3035' },
  },
  series: ['#38bdf8', '#fbbf24', '#c084fc', '#34d399'],
  gradient: ['#0369a1', '#0c4a6e'],
};
