import type { NotificationKind, NotificationPrefs } from './schemas.ts';

interface KindRule {
  /** The toggle that decides the push; null for a kind that is always pushed. */
  preference: keyof NotificationPrefs | null;
  /** An Android channel that the app's PushGateway creates. */
  channelId: 'runs' | 'problems' | 'care' | 'supplies';
  /** A reminder describes a lasting condition, so a late push does not state a time. */
  isReminder?: true;
}

export const KIND_RULES: Record<NotificationKind, KindRule> = {
  runFinished: { preference: 'finished', channelId: 'runs' },
  unloadReminder: {
    preference: 'unloadReminder',
    channelId: 'runs',
    isReminder: true,
  },
  reservationChanged: { preference: null, channelId: 'runs' },
  applianceError: { preference: 'error', channelId: 'problems' },
  reservationLost: { preference: 'error', channelId: 'problems' },
  offlineDuringRun: { preference: 'error', channelId: 'problems' },
  factoryReset: { preference: null, channelId: 'problems' },
  accessLost: { preference: null, channelId: 'problems' },
  careDue: { preference: 'care', channelId: 'care', isReminder: true },
  lowSupply: { preference: 'lowSupply', channelId: 'supplies' },
  orderPlaced: { preference: null, channelId: 'supplies' },
  orderFailed: { preference: null, channelId: 'supplies' },
};
