import { fireEvent, render, screen } from '@testing-library/react-native'
import { NumberField } from '@/components/primitives/NumberField'

test.each([
  ['Rp 1.250.000', 1_250_000],
  ['1.250.000,00', 1_250_000],
  ['1,250,000.00', 1_250_000],
  ['1250000.00', 1_250_000],
  ['1.250.00', 125_000],
  ['', null],
])('the text "%s" is read as %s', (text, expectedValue) => {
  const onChange = jest.fn()
  render(<NumberField label="Amount" value={1} onChange={onChange} />)
  fireEvent.changeText(screen.getByLabelText('Amount'), text)
  expect(onChange).toHaveBeenCalledWith(expectedValue)
})
