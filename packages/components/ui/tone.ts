import type { ColorToken } from '@/theme.config';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

interface ToneStyle {
  backgroundClass: string;
  textClass: string;
  iconColor: ColorToken;
}

export const TONE_STYLES: Record<Tone, ToneStyle> = {
  neutral: { backgroundClass: 'bg-track', textClass: 'text-muted', iconColor: 'muted' },
  primary: { backgroundClass: 'bg-primary-tint', textClass: 'text-primary', iconColor: 'primary' },
  success: { backgroundClass: 'bg-success-tint', textClass: 'text-success', iconColor: 'success' },
  warning: { backgroundClass: 'bg-warning-tint', textClass: 'text-warning', iconColor: 'warning' },
  danger: { backgroundClass: 'bg-danger-tint', textClass: 'text-danger', iconColor: 'danger' },
};
