import { Field, FieldBox, type FieldProps } from './Field'
import { Icon } from './Icon'
import { findOptionLabel, type ChoiceProps } from './option'
import { Select } from './Select'
import { Text } from './Text'

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Select label={fieldProps.label} options={options} value={value} onChange={onChange}>
        <FieldBox hasError={Boolean(fieldProps.error)}>
          <Text numberOfLines={1} className="flex-1">
            {findOptionLabel({ options, value })}
          </Text>
          <Icon name="chevron-down" />
        </FieldBox>
      </Select>
    </Field>
  )
}
