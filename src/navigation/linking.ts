import type { LinkingOptions } from '@react-navigation/native'
import { subscribeToLinks, takePendingUrl } from './link-queue'
import { DRAWER_SCREEN_NAME, type StackParams } from './navigate'
import { routes } from './routes'
import { isDrawerRoute, type RouteDefinition } from './types'

export const drawerRoutes = routes.filter((route) => isDrawerRoute(route.name))
export const stackRoutes = routes.filter((route) => !isDrawerRoute(route.name))

const mapPaths = (definitions: RouteDefinition[]): Record<string, string> =>
  Object.fromEntries(definitions.map(({ name, path }) => [name, path]))

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['sanggar://'],
  getInitialURL: takePendingUrl,
  subscribe: subscribeToLinks,
  config: {
    // A linked detail screen opens above the drawer, so that going back stays in the app.
    initialRouteName: DRAWER_SCREEN_NAME,
    screens: {
      [DRAWER_SCREEN_NAME]: { screens: mapPaths(drawerRoutes) },
      ...mapPaths(stackRoutes),
    },
  },
}
