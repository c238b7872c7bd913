import { act, fireEvent, screen } from '@testing-library/react-native'
import * as chipModule from '@/components/primitives/Chip'
import * as fieldModule from '@/components/primitives/Field'
import * as frameModule from '@/components/sections/ScreenFrame'

type RenderSpy = {
  /** Clears the recorded renders, then changes the text of the input with `label`. */
  changeText: (label: string, text: string) => Promise<void>
  /** Returns the labels of the rendered fields and chips, and the titles of the rendered screens. */
  listRenderedLabels: () => string[]
}

/** Call it before `renderApp`, since replacing a mounted component would remount it. */
export function spyOnRenders(): RenderSpy {
  const renderField = jest.spyOn(fieldModule, 'Field')
  const renderChip = jest.spyOn(chipModule, 'Chip')
  const renderFrame = jest.spyOn(frameModule, 'ScreenFrame')
  return {
    async changeText(label, text) {
      const input = await screen.findByLabelText(label)
      await act(async () => {})
      for (const spy of [renderField, renderChip, renderFrame]) spy.mockClear()
      await act(async () => fireEvent.changeText(input, text))
    },
    listRenderedLabels: () => [
      ...new Set([
        ...renderField.mock.calls.map(([{ label }]) => label),
        ...renderChip.mock.calls.map(([{ label }]) => label),
        ...renderFrame.mock.calls.map(([{ title }]) => title),
      ]),
    ],
  }
}
