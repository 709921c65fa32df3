import type { NotificationKind } from '../../api/generated';
import type { IconName } from '../../components/ui';
import type { Tone } from '../../theme';

interface KindPresentation {
  icon: IconName;
  tone: Tone;
  /** The screen that a tap opens. */
  screen: 'Home' | 'Activity' | 'CareReminders' | 'Supplies';
}

const KIND_PRESENTATIONS: Record<string, KindPresentation> = {
  runFinished: {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    screen: 'Home',
  },
  unloadReminder: { icon: 'basket-outline', tone: 'primary', screen: 'Home' },
  applianceError: { icon: 'warning-outline', tone: 'danger', screen: 'Home' },
  reservationLost: { icon: 'time-outline', tone: 'danger', screen: 'Home' },
  reservationChanged: { icon: 'time-outline', tone: 'primary', screen: 'Home' },
  offlineDuringRun: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    screen: 'Home',
  },
  careDue: {
    icon: 'sparkles-outline',
    tone: 'warning',
    screen: 'CareReminders',
  },
  lowSupply: { icon: 'water-outline', tone: 'warning', screen: 'Supplies' },
  orderPlaced: { icon: 'cart-outline', tone: 'success', screen: 'Supplies' },
  orderFailed: { icon: 'cart-outline', tone: 'danger', screen: 'Supplies' },
  factoryReset: {
    icon: 'refresh-outline',
    tone: 'neutral',
    screen: 'Activity',
  },
  accessLost: { icon: 'people-outline', tone: 'warning', screen: 'Activity' },
} satisfies Record<NotificationKind, KindPresentation>;

const UNKNOWN_KIND: KindPresentation = {
  icon: 'notifications-outline',
  tone: 'primary',
  screen: 'Activity',
};

/** A newer server can send a `kind` that this version does not know. */
export function getKindPresentation(kind: string): KindPresentation {
  return KIND_PRESENTATIONS[kind] ?? UNKNOWN_KIND;
}
