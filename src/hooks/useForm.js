import { useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlayback } from './usePlayback.js';

/**
 * Holds the values of a form. Errors appear at the first submit and then follow each change.
 * `firstError` is `{ fieldName }`, a new object at each failed submit, for `ErrorAnchor`.
 */
export function useForm({ initialValues, validationSchema, onSubmit }) {
  const { playGuidance } = usePlayback();
  const [firstError, setFirstError] = useState(null);
  const { values, errors, setFieldValue, setValues, validateForm } = useFormik({
    initialValues,
    validationSchema,
    validateOnChange: firstError !== null,
  });

  async function submitForm() {
    Keyboard.dismiss();
    const currentErrors = await validateForm();
    const fieldName = Object.keys(validationSchema.fields).find((name) => currentErrors[name]);
    if (fieldName) {
      setFirstError({ fieldName });
      playGuidance(['prompt_value_missing']);
    } else {
      onSubmit(values);
    }
  }

  return { values, errors, firstError, setFieldValue, setValues, submitForm };
}
