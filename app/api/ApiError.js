/** Error codes that the app produces itself. All others come from the server. */
export const CLIENT_ERROR_CODES = {
  network: "network_error",
  timeout: "timeout",
  unknown: "unknown_error",
  outcomeUnknown: "outcome_unknown",
  qrNotInImage: "qr_not_in_image",
};

export class ApiError extends Error {
  constructor({ code, message = code, status = null, details = {} }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** True for a 4xx response: the server received the request and changed nothing. */
export const isRefusal = (error) => error.status >= 400 && error.status < 500;

/** A rejection handler for deletions. A retry gets 404 when the first request was applied but its response was lost. */
export const ignoreNotFound = (error) => {
  if (error.status !== 404) throw error;
};
