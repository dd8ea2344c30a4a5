import { randomUUID } from "node:crypto";

import { schemas } from "./contract";

const STRING_BUILDERS = {
  uuid: randomUUID,
  date: () => "2027-01-11",
  "date-time": () => "2027-01-11T09:41:00+07:00",
};

const buildValue = (schema) => {
  if (schema.$ref) return buildValue(schemas[schema.$ref.split("/").pop()]);
  if ("const" in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return buildValue(variants.find((variant) => variant.type === "null") ?? variants[0]);
  if (schema.type === "object") {
    return Object.fromEntries((schema.required ?? []).map((name) => [name, buildValue(schema.properties[name])]));
  }
  if (schema.type === "string") return STRING_BUILDERS[schema.format]?.() ?? "text";
  if (schema.type === "integer" || schema.type === "number") return schema.minimum ?? 0;
  return { array: [], boolean: false }[schema.type] ?? null;
};

/** Returns the smallest valid value of an OpenAPI schema, so that a test states only the fields that it depends on. */
export const buildModel = (schemaName, fields = {}) => {
  if (!schemas[schemaName]) throw new Error(`schemaName=${schemaName} is not in server/openapi.json`);
  return { ...buildValue(schemas[schemaName]), ...fields };
};

/** Adds the required fields of `schema` that `fields` leaves out. */
export const fillRequiredFields = (schema, fields) => ({ ...buildValue(schema), ...fields });
