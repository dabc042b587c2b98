import type { ColorToken } from '@/lib/theme/palette';

export const BUTTON_LOOKS = {
  primary: { fill: 'bg-primary', ink: 'primary-foreground' },
  secondary: { fill: 'bg-accent-soft', ink: 'accent' },
  outline: { fill: 'border border-border bg-card', ink: 'foreground' },
  ghost: { fill: '', ink: 'primary' },
  quiet: { fill: '', ink: 'muted-foreground' },
  destructive: { fill: 'bg-destructive', ink: 'destructive-foreground' },
  danger: { fill: 'bg-red-soft', ink: 'red' },
} satisfies Record<string, { fill: string; ink: ColorToken }>;

export type ButtonVariant = keyof typeof BUTTON_LOOKS;
