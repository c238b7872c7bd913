import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native'
import type { RouteParams } from './routes'
import { isDrawerRoute, type RouteName } from './types'

/** The stack's first screen, which holds the drawer. */
export const DRAWER_SCREEN_NAME = 'Main'

export type StackParams = Record<string, NavigatorScreenParams<ParamListBase> | undefined>

export const navigationRef = createNavigationContainerRef<StackParams>()

type Destination = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]]
}[RouteName]

/** Opens a detail screen on top of this one, or returns to the drawer and shows one of its screens. */
export function navigateTo(...[name, params]: Destination): void {
  navigationRef.dispatch(
    isDrawerRoute(name)
      ? CommonActions.navigate(DRAWER_SCREEN_NAME, { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params),
  )
}

/** Leaves a finished form for another screen, so that going back does not return to the form. */
export function replaceWith(...[name, params]: Destination): void {
  navigationRef.dispatch(
    isDrawerRoute(name)
      ? StackActions.popTo(DRAWER_SCREEN_NAME, { screen: name, params })
      : StackActions.replace(name, params),
  )
}

/** Leaves a finished form for the screen under it, without the question about unsaved changes. */
export function closeForm(): void {
  const previousRoute = navigationRef.getRootState()?.routes.at(-2)
  if (previousRoute) {
    navigationRef.dispatch(StackActions.popTo(previousRoute.name, undefined, { merge: true }))
  }
}
