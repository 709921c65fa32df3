import type { Tone } from '../../theme';
import type { IconName } from './Icon';

export const toneIcons: Record<Tone, IconName> = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};
