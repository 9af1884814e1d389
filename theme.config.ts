/** Every color token. Tailwind classes and `useColors` both read this file. */
const light = {
  background: '#FFFFFF',
  surface: '#F8FAFC',
  track: '#F1F5F9',
  raised: '#FFFFFF',
  border: '#E2E8F0',
  foreground: '#0F172A',
  muted: '#5B6B82',
  primary: '#4F46E5',
  'primary-tint': '#EEF2FF',
  'on-primary': '#FFFFFF',
  success: '#166534',
  'success-fill': '#22C55E',
  'success-subtle': '#A7E8BD',
  'success-tint': '#DCFCE7',
  warning: '#92400E',
  'warning-fill': '#FBBF24',
  'warning-tint': '#FEF3C7',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
  terminal: '#0F172A',
  'on-terminal': '#E2E8F0',
  'terminal-accent': '#86EFAC',
};

export type ColorToken = keyof typeof light;

export type Colors = Record<ColorToken, string>;

const dark: Colors = {
  background: '#0F172A',
  surface: '#1E293B',
  track: '#253248',
  raised: '#0F172A',
  border: '#334155',
  foreground: '#F8FAFC',
  muted: '#94A3B8',
  primary: '#939CFA',
  'primary-tint': '#262B57',
  'on-primary': '#0F172A',
  success: '#4ADE80',
  'success-fill': '#4ADE80',
  'success-subtle': '#2F6B52',
  'success-tint': '#14402F',
  warning: '#FBBF24',
  'warning-fill': '#FBBF24',
  'warning-tint': '#453412',
  danger: '#FB8C8C',
  'danger-tint': '#451A22',
  terminal: '#020617',
  'on-terminal': '#E2E8F0',
  'terminal-accent': '#86EFAC',
};

export const themeColors = { light, dark };
