import { ValidationError } from 'yup';
import { invalid } from '../support/errors.js';

/** A request's body under the same yup rule as the app's form for it. */
export function checkedBody(schema, body) {
  try {
    return schema.validateSync(body, { stripUnknown: true });
  } catch (error) {
    throw ValidationError.isError(error) ? invalid(`${error.path}: ${error.message}`) : error;
  }
}
