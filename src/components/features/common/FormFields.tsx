import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { Field, FieldBox, type FieldProps } from '@/components/primitives/Field'
import { NumberField, type NumberFieldProps } from '@/components/primitives/NumberField'
import { TextField, type TextFieldProps } from '@/components/primitives/TextField'
import { useServices } from '@/services/services'

// Each field subscribes to its own value, so a keystroke renders only that field.

type Binding<Values extends FieldValues, Value, Output> = {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, Value>
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, string, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  )
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, number | null, Output> & Omit<NumberFieldProps, 'value' | 'onChange'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <NumberField
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  )
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  dependentName,
  ...props
}: Binding<Values, Date, Output> &
  FieldProps & {
    minimumDate?: Date
    /** A field whose validation depends on this value, and is repeated when it changes. */
    dependentName?: FieldPath<Values>
  }) {
  const { DateTimePicker } = useServices()
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } })
  return (
    <Field error={fieldState.error?.message} {...props}>
      <FieldBox hasError={fieldState.invalid}>
        <DateTimePicker
          label={props.label}
          value={field.value}
          minimumDate={minimumDate}
          onChange={field.onChange}
        />
      </FieldBox>
    </Field>
  )
}
