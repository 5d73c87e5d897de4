import { useFormik, type FormikValues } from 'formik';
import { useState } from 'react';

import { asFailure, type Failure } from '@/api/failure';
import { check, type Schema } from '@/domain/validation';
import { wordProblem } from '@/utils/i18n';

// A click takes the focus as it begins, and a fault shown then would push its target away.
const AFTER_CLICK_MS = 200;

interface FormOptions<Values, Input> {
  initialValues: Values;
  /** The schema that the server applies to the same input. */
  schema: Schema<Input>;
  /** Turns what was typed into what the schema checks, such as text into numbers. */
  toInput?(values: Values): unknown;
  /** Whatever it throws is shown on the form, which keeps its values. */
  onSubmit(input: Input, values: Values): Promise<unknown>;
}

export function useForm<Values extends FormikValues, Input>({
  initialValues,
  schema,
  toInput = (values) => values,
  onSubmit,
}: FormOptions<Values, Input>) {
  const [refused, setRefused] = useState<{ failure: Failure; values: Values }>();

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const checked = check(schema, toInput(values));
      const problems = checked.ok ? [] : Object.entries(checked.problems);
      return Object.fromEntries(problems.map(([name, problem]) => [name, wordProblem(problem)]));
    },
    onSubmit: (values) =>
      attempt(
        () => onSubmit(schema.validateSync(toInput(values), { stripUnknown: true }), values),
        values,
      ),
  });

  async function attempt(work: () => Promise<unknown>, values: Values): Promise<boolean> {
    setRefused(undefined);
    try {
      await work();
      return true;
    } catch (error) {
      setRefused({ failure: asFailure(error), values });
      return false;
    }
  }

  function errorOf(name: keyof Values & string): string | undefined {
    const { touched, error } = formik.getFieldMeta(name);
    if (touched && error) return error;
    // The server's word on a field stands until that field is changed.
    return refused?.values[name] === formik.values[name]
      ? refused?.failure.fields?.[name]
      : undefined;
  }

  return {
    ...formik,
    failure: refused?.failure,
    /** Runs a save that needs no valid form, such as a draft's, and shows its failure here. */
    attempt: (work: () => Promise<unknown>) => attempt(work, formik.values),
    submit() {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    /** The props that tie any field of the kit to this form. */
    field: <Name extends keyof Values & string>(name: Name) => ({
      value: formik.values[name],
      error: errorOf(name),
      onChange: (value: Values[Name]) => void formik.setFieldValue(name, value),
      // Passing through an empty field is no fault until the form is sent.
      onBlur() {
        if (formik.values[name]) setTimeout(() => formik.setFieldTouched(name), AFTER_CLICK_MS);
      },
    }),
  };
}

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values, unknown>>;
