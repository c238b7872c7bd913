import Feather from '@expo/vector-icons/Feather'
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium'
import { InterTight_400Regular } from '@expo-google-fonts/inter-tight/400Regular'
import { InterTight_500Medium } from '@expo-google-fonts/inter-tight/500Medium'
import { InterTight_600SemiBold } from '@expo-google-fonts/inter-tight/600SemiBold'
import { loadAsync } from 'expo-font'

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Feather.font,
    IBMPlexMono_500Medium,
    InterTight_400Regular,
    InterTight_500Medium,
    InterTight_600SemiBold,
  })
}
