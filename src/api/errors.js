export const OFFLINE_MESSAGE = "You're offline; changes can't be saved";

/** `code` is the server's error code, or `offline`, `unreachable`, `timeout` or `cancelled`. */
export class ApiError extends Error {
  constructor(code, message, status) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

/** Whether the request got no answer from the server, so that repeating it can succeed. */
export function isConnectionError(error) {
  return ['offline', 'unreachable', 'timeout', 'unavailable'].includes(error?.code);
}

export function convertAxiosError(error) {
  if (error instanceof ApiError) return error;
  const { data, status } = error.response ?? {};
  // Only the API's own JSON counts: a captive portal or a proxy can answer with any status.
  if (typeof data?.code === 'string') return new ApiError(data.code, data.message, status);
  if (error.code === 'ERR_CANCELED') return new ApiError('cancelled', 'Cancelled');
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') {
    return new ApiError('timeout', 'Sheaf is taking too long to answer. Try again.');
  }
  return new ApiError('unreachable', 'Can’t reach Sheaf. Check your connection and try again.');
}

/** The text that the user sees for any error. */
export function getErrorMessage(error) {
  if (error instanceof ApiError) return error.message;
  if (error?.code === 'camera_denied') return 'Allow camera access in Settings to take a photo.';
  return 'Something went wrong. Try again.';
}
