import { Field, type FieldProps } from './Field'
import { Input, type InputProps } from './Input'

export type TextFieldProps = FieldProps & InputProps

export function TextField({ label, hint, error, className, ...props }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Input label={label} accessibilityHint={error ?? hint} hasError={Boolean(error)} {...props} />
    </Field>
  )
}
