/**
 * A tone (`primary`, `success`, `warning`, `danger`, `premium`, `neutral`) names a text colour, and
 * `<tone>Tint` the background on which that text has a contrast of at least 4.5.
 */
const SHARED_COLORS = {
  primaryButton: '#2563eb',
  premiumButton: '#7c3aed',
  dangerButton: '#dc2626',
  successSolid: '#047857',
  primaryBar: '#3b82f6',
  successBar: '#10b981',
  warningBar: '#f59e0b',
  premiumBar: '#a78bfa',
  neutralBar: '#8491a5',
  onAccent: '#ffffff',
  onAccentSecondary: '#f0f5ff',
  accentTrack: 'rgba(255, 255, 255, 0.22)',
  accentShade: 'rgba(15, 23, 42, 0.28)',
  streakFlame: '#fdba74',
  scrim: 'rgba(8, 13, 26, 0.62)',
  toastText: '#f8fafc',
  toastTextSecondary: '#cbd5e1',
};

export const PALETTES = {
  light: {
    ...SHARED_COLORS,
    background: '#f5f7fb',
    backgroundClear: 'rgba(245, 247, 251, 0)',
    card: '#ffffff',
    fill: '#eef2f7',
    border: '#e5e9f0',
    buttonBorder: '#dfe4ed',
    toast: '#1e293b',
    text: '#111827',
    textSecondary: '#5b6678',
    primary: '#1d4ed8',
    primaryTint: '#e4edff',
    success: '#047857',
    successTint: '#dcf7ec',
    warning: '#a14a06',
    warningTint: '#fef3d7',
    danger: '#b91c1c',
    dangerTint: '#fee2e2',
    premium: '#6d28d9',
    premiumTint: '#eee8ff',
    neutral: '#5b6678',
    neutralTint: '#eef2f7',
  },
  dark: {
    ...SHARED_COLORS,
    background: '#0f172a',
    backgroundClear: 'rgba(15, 23, 42, 0)',
    card: '#1e293b',
    fill: '#2c3a50',
    border: '#2c3a50',
    buttonBorder: '#3b4b63',
    toast: '#334155',
    text: '#f1f5f9',
    textSecondary: '#a3b1c6',
    primary: '#93c5fd',
    primaryTint: '#1e3563',
    success: '#6ee7b7',
    successTint: '#0b4a3c',
    warning: '#fcd34d',
    warningTint: '#46361a',
    danger: '#fca5a5',
    dangerTint: '#4c2230',
    premium: '#c4b5fd',
    premiumTint: '#352a66',
    neutral: '#a3b1c6',
    neutralTint: '#2c3a50',
  },
};

export const GRADIENTS = {
  primary: ['#2563eb', '#1e3a8a'],
  success: ['#04805c', '#064e3b'],
  premium: ['#7c3aed', '#4c1d95'],
  paywall: ['#2e1f5e', '#0f172a', '#0f172a'],
};

export const SHADOWS = {
  card: '0 2px 10px rgba(15, 23, 42, 0.04)',
  control: '0 1px 3px rgba(15, 23, 42, 0.16)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.16)',
  primary: '0 8px 20px rgba(37, 99, 235, 0.32)',
};
