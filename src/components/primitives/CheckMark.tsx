import { View } from 'react-native'
import { Icon } from './Icon'

type Props = { isChecked: boolean }

/** The box of a checkbox. The pressable row around it carries the role and the state. */
export function CheckMark({ isChecked }: Props) {
  return (
    <View
      className={`size-6 items-center justify-center rounded border ${isChecked ? 'border-inverseSurface bg-inverseSurface' : 'border-borderStrong'}`}
    >
      {isChecked && <Icon name="check" color="inverseText" />}
    </View>
  )
}
