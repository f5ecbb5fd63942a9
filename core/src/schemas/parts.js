// JSON Schema building blocks, in the dialect that Ajv and OpenAPI 3.0 share.

export const UUID_PATTERN =
  "^[0-9a-fA-F]{8}-([0-9a-fA-F]{4}-){3}[0-9a-fA-F]{12}$";

export const string = { type: "string" };
export const number = { type: "number" };
export const integer = { type: "integer" };
export const boolean = { type: "boolean" };
export const uuid = { type: "string", pattern: UUID_PATTERN };
export const time = { type: "string", format: "date-time" };

export const text = (maxLength) => ({ type: "string", maxLength });
export const oneOf = (values) => ({ type: "string", enum: values });
export const list = (items) => ({ type: "array", items });
export const object = (properties, required) => ({
  type: "object",
  properties,
  ...(required && { required }),
});
export const orNull = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});
export const described = (schema, description) => ({ ...schema, description });

export const positionFields = {
  lat: number,
  lon: number,
  accuracyM: orNull(number),
  altitudeM: orNull(number),
};
export const mocked = described(
  boolean,
  "The phone says that an app, not its GPS, gave this position",
);
export const position = object({ ...positionFields, timestamp: time });

export const noContent = { type: "null", description: "No content" };
export const problem = described(
  object({ code: string, message: string, field: string, ownerName: string }),
  "A refusal or a failure",
);
