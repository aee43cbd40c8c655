import { validateYupSchema, yupToFormErrors } from 'formik';

/** Resolves the errors that Formik would show for `values`, by field name. */
export function getFormErrors(schema, values) {
  return validateYupSchema(values, schema).then(() => ({}), yupToFormErrors);
}
