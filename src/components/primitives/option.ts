export type Option<Value> = { value: Value; label: string }

export type ChoiceProps<Value> = {
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function findOptionLabel<Value>({
  options,
  value,
}: Omit<ChoiceProps<Value>, 'onChange'>): string {
  return options.find((option) => option.value === value)?.label ?? ''
}
