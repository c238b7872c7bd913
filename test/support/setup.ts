import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'
import fc from 'fast-check'
import '@/locales/i18n'

fc.configureGlobal({ seed: 20270110 })
configure({ asyncUtilTimeout: 10_000 })

beforeEach(async () => {
  // Tests run the whole app, whose queries and timers update it outside `act`, as on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  await AsyncStorage.clear()
})
