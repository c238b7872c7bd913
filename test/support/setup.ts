import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'
import fc from 'fast-check'
import { ApiError } from '@/api/errors'
import '@/locales/i18n'
import { usePinPromptStore } from '@/stores/pin-prompt'

fc.configureGlobal({ seed: 20270110 })
configure({ asyncUtilTimeout: 10_000 })

beforeEach(async () => {
  // Tests run the whole app, whose queries and timers update it outside `act`, as on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  await AsyncStorage.clear()
})

// An open PIN sheet is a pending mutation, whose garbage collection timer would keep Jest running.
afterEach(() => usePinPromptStore.getState().prompt?.reject(new ApiError(0, 'cancelled')))
