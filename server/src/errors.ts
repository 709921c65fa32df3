/** Every error code of the API, with its HTTP status. Codes are stable; messages are not. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  unauthenticated: 401,
  invalidCredentials: 401,
  ownerOnly: 403,
  notFound: 404,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,

  emailTaken: 409,
  wrongPassword: 422,
  invalidResetCode: 422,
  mailUnavailable: 503,

  pairingNotConnected: 409,
  otherHousehold: 409,
  applianceLimitReached: 409,
  invalidInvitation: 422,
  alreadyMember: 409,
  memberLimitReached: 409,
  invitationLimitReached: 409,
  ownerCannotLeave: 409,
  streamLimitReached: 429,

  commandPending: 409,
  idempotencyKeyReused: 422,
  unsupportedFeature: 422,
  applianceOffline: 409,
  invalidState: 409,
  remoteNotReady: 409,
  transferInProgress: 409,
  unknownCourse: 422,
  invalidOption: 422,
  courseNotDownloaded: 409,
  courseNotReservable: 422,
  finishTooEarly: 422,
  finishTooLate: 422,

  unknownBrand: 422,
  invalidDose: 422,
  unknownPurchaseSite: 422,
  autoReorderUnavailable: 422,
  purchaseSiteRequired: 409,
  invalidCareDate: 422,
  tankNotLow: 409,

  locationNotFound: 404,
  forecastUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
