import Ajv from "ajv/dist/2020";
import addFormats from "ajv-formats";

import openApi from "../../server/openapi.json";

const ajv = addFormats(new Ajv({ strict: false, allErrors: true })).addSchema(openApi, "openapi");
const violations = [];

export const { schemas } = openApi.components;

// Literal paths come first, so that /orders/active does not match /orders/{id}.
export const operations = Object.entries(openApi.paths)
  .sort(([first], [second]) => first.split("{").length - second.split("{").length)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method,
      pattern: new RegExp(`^${path.replace(/{(\w+)}/g, "(?<$1>[^/]+)")}$`),
      pointer: `/paths/${encodeURIComponent(path.replaceAll("/", "~1"))}/${method}`,
    })),
  );

export const getOperation = (operationId) => {
  const operation = operations.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`operationId=${operationId} is not in server/openapi.json`);
  return operation;
};

export const getSuccessStatus = (operation) => Number(Object.keys(operation.responses).find((code) => code < 300));

/** The app would catch an exception as a failed request, so violations are collected and fail the test at its end. */
export const reportViolation = (message) => violations.push(message);

export const takeContractViolations = () => violations.splice(0);

export const validateValue = (label, pointer, value) => {
  const validate = ajv.getSchema(`openapi#${pointer}`);
  if (!validate(value)) reportViolation(`${label}: ${ajv.errorsText(validate.errors)} in ${JSON.stringify(value)}`);
};
