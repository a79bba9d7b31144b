import {AppError} from '../../utils/AppError';

const ERROR_CODES_BY_STATUS = [
  [/API_NOT_CONNECTED/, 'NO_PLAY_SERVICES'],
  // Some Play services versions ask for location even where Android does not.
  [/LOCATION/, 'LOCATION_OFF'],
  [/MISSING_PERMISSION/, 'NEARBY_DENIED'],
];

/** Returns the error that the user sees for a failure to start Nearby. */
export const createStartError = cause => {
  if (cause instanceof AppError) {
    return cause;
  }
  const [, code = 'START_FAILED'] =
    ERROR_CODES_BY_STATUS.find(([pattern]) => pattern.test(cause.code)) ?? [];
  return new AppError(code, `Nearby did not start, status=${cause.code}`, {
    cause,
  });
};
