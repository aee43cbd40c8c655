import { mixed } from 'yup';

/**
 * Returns the Yup schema of one form field. `getError(formValues)` returns the string key of the
 * field's error, or null.
 */
export function createRule(getError) {
  return mixed()
    .nullable()
    .test((_, context) => {
      const message = getError(context.parent);
      return message === null || context.createError({ message });
    });
}

/** The rule of a text field. Formik passes an empty string to Yup as undefined. */
export function createTextRule(getError) {
  return createRule(getError).default('');
}
