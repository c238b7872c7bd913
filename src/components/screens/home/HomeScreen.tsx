import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useOwner } from '@/hooks/account'

export function HomeScreen() {
  return <ScrollingScreen title={useOwner().agency.name}>{null}</ScrollingScreen>
}
