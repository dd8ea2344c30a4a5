import { AxiosError, create, isCancel } from "axios";

import { ApiError, CLIENT_ERROR_CODES } from "./ApiError";

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

let sessionAccess = null;

/** `onUnauthorized` runs when the server rejects the token that `getToken` currently returns. */
export const configureApiClient = ({ apiUrl, getToken, onUnauthorized }) => {
  httpClient.defaults.baseURL = apiUrl;
  sessionAccess = { getToken, onUnauthorized };
};

/** Returns the absolute URL of a media path from a response, or null without a path. */
export const resolveMediaUrl = (path) => (path ? httpClient.getUri({ url: path }) : null);

const convertToApiError = ({ response, code, message }) => {
  if (!response) {
    const isTimeout = code === AxiosError.ETIMEDOUT;
    return new ApiError({ code: isTimeout ? CLIENT_ERROR_CODES.timeout : CLIENT_ERROR_CODES.network, message });
  }
  return new ApiError({
    code: response.data?.code ?? CLIENT_ERROR_CODES.unknown,
    message: response.data?.message ?? message,
    details: response.data?.details ?? {},
    status: response.status,
  });
};

const createUploadConfig = (form, headers) => {
  const data = new FormData();
  for (const [name, value] of Object.entries(form)) {
    if (value !== undefined && value !== null) data.append(name, value);
  }
  return { data, headers: { ...headers, "Content-Type": "multipart/form-data" }, timeout: UPLOAD_TIMEOUT_MS };
};

/**
 * Sends the request of a generated operation. Resolves to the response body (null for 204); rejects with ApiError.
 * `token` defaults to that of the current session.
 */
export const sendRequest = async ({ form, token = sessionAccess.getToken(), ...config }) => {
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  try {
    const response = await httpClient.request({ ...config, headers, ...(form && createUploadConfig(form, headers)) });
    return response.status === 204 ? null : response.data;
  } catch (error) {
    if (isCancel(error)) throw error;
    // A late 401 for an earlier session must not end the current one.
    if (error.response?.status === 401 && token && token === sessionAccess.getToken()) sessionAccess.onUnauthorized();
    throw convertToApiError(error);
  }
};
