export type Option<Value> = { value: Value; label: string }

export type ChoiceProps<Value> = {
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}
