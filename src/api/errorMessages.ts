import type { ErrorCode as ServerErrorCode } from './generated';

export type ErrorCode = ServerErrorCode | 'noConnection' | 'unknown';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  noConnection: 'No connection. Check your internet and try again.',
  unknown: 'Something went wrong. Please try again.',

  invalidRequest:
    'Something you entered wasn’t accepted. Check it and try again.',
  unauthenticated: 'You’ve been signed out. Please sign in again.',
  invalidCredentials: 'That email and password don’t match.',
  ownerOnly: 'Only the washer’s owner can do this.',
  notFound: 'This is no longer available.',
  payloadTooLarge: 'That’s too long. Shorten it and try again.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  internalError: 'Something went wrong on our side. Please try again.',
  serviceUnavailable:
    'Spinwell is unavailable right now. Try again in a moment.',

  emailTaken: 'An account with this email already exists. Sign in instead.',
  wrongPassword: 'That password isn’t right.',
  invalidResetCode:
    'That code is wrong or has expired. Check it or ask for a new one.',
  mailUnavailable: 'We can’t send email right now. Please try again later.',

  pairingNotConnected: 'The washer’s connection has expired. Connect it again.',
  otherHousehold: 'This washer is registered to another household.',
  applianceLimitReached:
    'Your account can’t hold more washers. Remove one first.',
  invalidInvitation:
    'That code is wrong, used or expired. Check it or ask the owner for a new one.',
  alreadyMember: 'You already have this washer.',
  memberLimitReached:
    'This household is full. The owner can remove someone to make room.',
  invitationLimitReached: 'Too many invitations are open. Revoke one first.',
  ownerCannotLeave: 'As the owner, you leave by unregistering the washer.',
  streamLimitReached:
    'Spinwell is open on too many phones. Close it on one of them.',

  commandPending: 'Another request is in progress. Try again in a moment.',
  idempotencyKeyReused: 'That request didn’t go through. Please try again.',
  unsupportedFeature: 'Your washer doesn’t have this feature.',
  applianceOffline: 'Your washer is offline. Check its power and Wi-Fi.',
  invalidState: 'Your washer can’t do that right now.',
  remoteNotReady: 'Close the door and enable remote operation on the machine',
  transferInProgress:
    'A course is being sent to your washer. Try again when it’s done.',
  unknownCourse: 'Your washer doesn’t have this course.',
  invalidOption: 'One of the settings isn’t available for this course.',
  courseNotDownloaded: 'Download this course to your washer first.',
  courseNotReservable: 'This course can’t be reserved.',
  finishTooEarly:
    'That’s too soon for this course to finish. Choose a later time.',
  finishTooLate: 'That’s too far ahead. Choose an earlier time.',

  unknownBrand: 'That brand is no longer listed. Choose another.',
  invalidDose: 'Your washer can’t dose that amount.',
  unknownPurchaseSite:
    'That shop or product is no longer listed. Choose another.',
  autoReorderUnavailable: 'This shop doesn’t offer automatic reordering.',
  purchaseSiteRequired: 'Choose a purchase site first.',
  invalidCareDate:
    'That date hasn’t come yet. Check your phone’s date and time.',
  tankNotLow: 'This tank doesn’t need a refill yet.',

  locationNotFound: 'We couldn’t find that place. Try a nearby city.',
  forecastUnavailable:
    'The forecast is unavailable right now. Please try again later.',
};
