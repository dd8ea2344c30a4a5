// Writes app/api/generated/ from server/openapi.json: the schema's types and one function per operationId.
const fs = require("node:fs");
const path = require("node:path");

const { default: generateTypes, astToString } = require("openapi-typescript");

const OPENAPI_PATH = path.join(__dirname, "../server/openapi.json");
const OUTPUT_DIRECTORY = path.join(__dirname, "../app/api/generated");
const HEADER = "// Generated from server/openapi.json by `npm run generate`. Do not edit.\n";
// Webhooks and the partner API are called by other servers.
const EXCLUDED_PATH_PATTERN = /^\/(webhooks|partner)\//;
const JSON_TYPE = "application/json";
const MULTIPART_TYPE = "multipart/form-data";

const convertToCamelCase = (name) =>
  name[0].toLowerCase() + name.slice(1).replace(/[-_](\w)/g, (_, letter) => letter.toUpperCase());

const listParameters = (operation) =>
  (operation.parameters ?? [])
    .filter((parameter) => parameter.name.toLowerCase() !== "authorization")
    .map((parameter) => ({ ...parameter, variable: convertToCamelCase(parameter.name) }));

const getBodyMediaType = (operation) => Object.keys(operation.requestBody?.content ?? {})[0];

const formatJsDoc = (operation, parameters) => {
  const type = `Operations["${operation.operationId}"]`;
  const mediaType = getBodyMediaType(operation);
  const bodyType =
    mediaType === JSON_TYPE ? `NonNullable<${type}["requestBody"]>["content"]["${JSON_TYPE}"]` : "object";
  const fields = [
    ...parameters.map(
      ({ variable, required, name, in: location }) =>
        `${variable}${required ? "" : "?"}: NonNullable<${type}["parameters"]["${location}"]>["${name}"]`,
    ),
    ...(mediaType ? [`body${operation.requestBody.required ? "" : "?"}: ${bodyType}`] : []),
    "signal?: AbortSignal",
  ];
  const [status, response] = Object.entries(operation.responses).find(([code]) => code.startsWith("2")) ?? [];
  const result = response?.content?.[JSON_TYPE] ? `${type}["responses"][${status}]["content"]["${JSON_TYPE}"]` : "null";
  return `/**\n * @param {{ ${fields.join(", ")} }} request\n * @returns {Promise<${result}>}\n */`;
};

const formatParameterGroup = (option, parameters, location) => {
  const entries = parameters.filter((parameter) => parameter.in === location);
  if (entries.length === 0) return [];
  return [`${option}: { ${entries.map(({ name, variable }) => `"${name}": ${variable}`).join(", ")} }`];
};

const formatOperation = (pathTemplate, method, operation) => {
  const parameters = listParameters(operation);
  const mediaType = getBodyMediaType(operation);
  const url = pathTemplate.replace(/{(\w+)}/g, (_, name) => `\${encodeURIComponent(${convertToCamelCase(name)})}`);
  const variables = [...parameters.map(({ variable }) => variable), ...(mediaType ? ["body"] : []), "signal"];
  const options = [
    `method: "${method}"`,
    `url: \`${url}\``,
    ...formatParameterGroup("params", parameters, "query"),
    ...formatParameterGroup("headers", parameters, "header"),
    ...(mediaType ? [mediaType === MULTIPART_TYPE ? "form: body" : "data: body"] : []),
    "signal",
  ];
  return `${formatJsDoc(operation, parameters)}
export const ${operation.operationId} = ({ ${variables.join(", ")} } = {}) =>
  sendRequest({ ${options.join(", ")} });
`;
};

const formatOperations = (document) => {
  const functions = Object.entries(document.paths)
    .filter(([pathTemplate]) => !EXCLUDED_PATH_PATTERN.test(pathTemplate))
    .flatMap(([pathTemplate, methods]) =>
      Object.entries(methods).map(([method, operation]) => formatOperation(pathTemplate, method, operation)),
    );
  const preamble = `${HEADER}import { sendRequest } from "../client";\n`;
  return [preamble, `/** @typedef {import("./schema").operations} Operations */\n`, ...functions].join("\n");
};

const generateApi = async () => {
  const document = JSON.parse(fs.readFileSync(OPENAPI_PATH, "utf8"));
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, "operations.js"), formatOperations(document));
  const types = astToString(await generateTypes(document, { defaultNonNullable: false }));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, "schema.d.ts"), HEADER + types);
};

generateApi();
