import { AxiosError } from "axios";

import { httpClient } from "../../app/api/client";
import { fillRequiredFields } from "./buildModel";
import { getOperation, getSuccessStatus, operations, reportViolation, validateValue } from "./contract";

const JSON_SCHEMA_POINTER = "content/application~1json/schema";

export const TEST_PIN = "147258";

export const TEST_USER = {
  id: "7b0c6a52-3f0e-4c4b-9d55-0c1f6e2a9a01",
  phone: "+6281234500123",
  name: "Sari Wulandari",
  language: "en",
  hasPin: true,
};

class Failure {
  constructor(fields) {
    Object.assign(this, fields);
  }
}

export const buildApiError = (status, code, details = {}) =>
  new Failure({ status, body: { code, message: code, details } });
export const buildNetworkError = () => new Failure({ axiosCode: AxiosError.ERR_NETWORK });
export const buildTimeoutError = () => new Failure({ axiosCode: AxiosError.ETIMEDOUT });

const handlers = new Map();
const requests = [];

const parseRequest = (operation, config) => ({
  operationId: operation.operationId,
  path: { ...operation.pattern.exec(config.url).groups },
  query: config.params ?? {},
  headers: config.headers.toJSON(),
  idempotencyKey: config.headers.get("Idempotency-Key"),
  body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
});

const validateRequest = (operation, request, config) => {
  const { operationId, pointer, parameters = [], requestBody } = operation;
  parameters.forEach(({ name, required, in: location }, index) => {
    const value = location === "header" ? config.headers.get(name) : request[location][name];
    if (value === undefined || value === null || value === "undefined") {
      if (required) reportViolation(`${operationId}: required parameter ${name} is missing`);
    } else if (location !== "path") {
      validateValue(`${operationId} ${name}`, `${pointer}/parameters/${index}/schema`, value);
    }
  });
  if (requestBody?.content["application/json"] && (requestBody.required || request.body)) {
    validateValue(`${operationId} request`, `${pointer}/requestBody/${JSON_SCHEMA_POINTER}`, request.body);
  }
};

const createSuccessResponse = (operation, fields) => {
  const status = getSuccessStatus(operation);
  const schema = operation.responses[status].content?.["application/json"].schema;
  if (!schema) return { status, data: "" };
  const data = Array.isArray(fields) || fields === null ? fields : fillRequiredFields(schema, fields);
  const pointer = `${operation.pointer}/responses/${status}/${JSON_SCHEMA_POINTER}`;
  validateValue(`${operation.operationId} response`, pointer, data);
  return { status, data };
};

const createAxiosError = ({ axiosCode, status, body }, config) => {
  if (axiosCode) return new AxiosError(axiosCode, axiosCode, config);
  validateValue("error response", "/components/schemas/ErrorResponse", body);
  return new AxiosError(body.code, AxiosError.ERR_BAD_REQUEST, config, null, { status, data: body });
};

const handleRequest = async (config) => {
  const operation = operations.find(({ method, pattern }) => method === config.method && pattern.test(config.url));
  const request = parseRequest(operation, config);
  validateRequest(operation, request, config);
  requests.push(request);

  if (!handlers.has(operation.operationId)) return new Promise(() => {});
  const handler = handlers.get(operation.operationId);
  const result = typeof handler === "function" ? await handler(request) : handler;
  if (result instanceof Failure) throw createAxiosError(result, config);
  return { ...createSuccessResponse(operation, result), headers: {}, config };
};

/** Replaces the HTTP transport, and checks both directions against server/openapi.json. */
export const fakeApi = {
  /**
   * `response` is the body's fields (missing required ones are filled in), a failure such as buildApiError(), or a function
   * from the request to either. An operation without a response stays pending.
   */
  on(operationId, response = {}) {
    handlers.set(getOperation(operationId).operationId, response);
  },

  /** Returns `{ path, query, headers, idempotencyKey, body }` for each call so far. */
  getRequests: (operationId) => requests.filter((request) => request.operationId === operationId),

  reset() {
    httpClient.defaults.adapter = handleRequest;
    requests.length = 0;
    handlers.clear();
    this.on("getProfile", TEST_USER);
  },
};
