import { AuditLogScreen } from '@/components/screens/account/AuditLogScreen'
import { ChangePinScreen } from '@/components/screens/account/ChangePinScreen'
import { PreferencesScreen } from '@/components/screens/account/PreferencesScreen'
import { HomeScreen } from '@/components/screens/home/HomeScreen'
import type { RouteDefinition } from '@/navigation/types'

export type AccountParams = {
  Home: undefined
  Settings: undefined
  ChangePin: undefined
  AuditLog: undefined
}

export const accountRoutes: RouteDefinition[] = [
  { name: 'Home', path: '', component: HomeScreen },
  { name: 'Settings', path: 'settings', component: PreferencesScreen },
  { name: 'ChangePin', path: 'settings/pin', component: ChangePinScreen },
  { name: 'AuditLog', path: 'settings/audit-log', component: AuditLogScreen },
]
