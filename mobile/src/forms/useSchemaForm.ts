import {ApiError} from '@samewhere/contract';
import {useFormik, type FormikValues} from 'formik';
import {useState} from 'react';
import type {z} from 'zod';
import {getErrorMessage} from '../services';
import {getFieldErrors, type FieldMessages} from './fieldErrors';

interface SchemaFormOptions<Values, Schema extends z.ZodType> {
  schema: Schema;
  initialValues: Values;
  messages?: FieldMessages<NoInfer<Values>>;
  onSubmit(parsedValues: z.output<Schema>): Promise<unknown>;
}

type FieldName<Values> = keyof Values & string;

export type SchemaForm<Values extends FormikValues> = ReturnType<
  typeof useSchemaForm<Values, z.ZodType>
>;

/** A Formik form validated by a contract schema. A refusal that names a field shows under that field. */
export function useSchemaForm<
  Values extends FormikValues,
  Schema extends z.ZodType,
>({
  schema,
  initialValues,
  messages,
  onSubmit,
}: SchemaFormOptions<Values, Schema>) {
  const [failure, setFailure] = useState<unknown>(null);
  const formik = useFormik<Values>({
    initialValues,
    validate: values => getFieldErrors(schema, values, messages),
    async onSubmit(values) {
      setFailure(null);
      await onSubmit(schema.parse(values)).catch(setFailure);
    },
  });
  const namedField =
    failure instanceof ApiError ? failure.details.field : undefined;
  const refusedField =
    namedField && namedField in formik.values
      ? (namedField as FieldName<Values>)
      : null;

  function setValues(changes: Partial<Values>) {
    if (refusedField) {
      setFailure(null);
    }
    void formik.setValues({...formik.values, ...changes});
  }

  function setValue<Name extends FieldName<Values>>(
    name: Name,
    value: Values[Name],
  ) {
    setValues({...formik.values, [name]: value});
  }

  function getFieldError(name: FieldName<Values>) {
    const {touched, error} = formik.getFieldMeta(name);
    if (name === refusedField) {
      return getErrorMessage(failure);
    }
    return touched ? error : undefined;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    refusedField,
    /** A failure that belongs to no field; show it with `MutationErrorBanner`. */
    submitError: refusedField ? null : failure,
    setValue,
    setValues,
    getFieldError,
    resetValues: (values: Values) => formik.resetForm({values}),
    getTextFieldProps: (name: FieldName<Values>) => ({
      value: String(formik.values[name]),
      onChangeText: (text: string) =>
        setValue(name, text as Values[typeof name]),
      error: getFieldError(name),
    }),
    /** Shows the errors of `names` and returns whether they are valid, for one step of a form. */
    validateFields(names: readonly FieldName<Values>[]) {
      const errors = getFieldErrors(schema, formik.values, messages);
      names.forEach(name => void formik.setFieldTouched(name));
      return names.every(name => !errors[name]);
    },
    submitForm() {
      if (!formik.isSubmitting) {
        void formik.submitForm();
      }
    },
  };
}
