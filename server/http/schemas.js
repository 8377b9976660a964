// Small builders for route schemas, which give validation, the response filter and OpenAPI.
export const text = { type: 'string' };
export const number = { type: 'number' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };
/** An ISO 8601 time in an answer. */
export const timestamp = { type: 'string', description: 'ISO 8601' };
export const instant = { type: 'string', format: 'date-time' };
export const date = { type: 'string', format: 'date', pattern: '^(19[89]|2[01]\\d)\\d-' };
export const period = { type: 'string', pattern: '^(19[89]|2[01]\\d)\\d-(0[1-9]|1[0-2])$' };

/** Text from a caller. PostgreSQL cannot store NUL. */
export const typed = (maxLength, minLength = 1) => ({
  type: 'string',
  minLength,
  maxLength,
  pattern: '^[^\\u0000]*$',
});
export const id = typed(100);

export const oneOf = (values) => ({ type: 'string', enum: values });
export const nullable = (schema) => ({ ...schema, nullable: true });
export const arrayOf = (items, limits) => ({ type: 'array', items, ...limits });
export const object = (properties, required = []) => ({ type: 'object', properties, required });
export const byId = object({ id }, ['id']);
export const noContent = { type: 'null', description: 'No content' };
