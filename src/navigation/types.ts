import type { NavigationProp, ParamListBase, RouteProp } from '@react-navigation/native'
import type { ComponentType } from 'react'
import type { RouteParams } from './routes'

export type RouteName = keyof RouteParams

export const DRAWER_ROUTE_NAMES = [
  'Home',
  'Recap',
  'Creators',
  'Withdrawals',
  'Wallet',
  'Campaigns',
  'Promotions',
  'Events',
  'Violations',
  'TalentPool',
  'Share',
  'Assistant',
  'Notifications',
  'Settings',
] as const satisfies RouteName[]

export type DrawerRouteName = (typeof DRAWER_ROUTE_NAMES)[number]

export const isDrawerRoute = (name: string): boolean =>
  DRAWER_ROUTE_NAMES.some((drawerName) => drawerName === name)

export type ScreenProps<Name extends RouteName> = {
  route: RouteProp<RouteParams, Name>
  navigation: NavigationProp<RouteParams & ParamListBase, Name>
}

export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name
    /** The deep link path, such as `creators/:id`. Its parameters arrive as strings. */
    path: string
    component: ComponentType<ScreenProps<Name>>
  }
}[RouteName]
