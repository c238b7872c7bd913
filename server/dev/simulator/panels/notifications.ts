import { randomUUID } from 'node:crypto'
import { pushMessageWebhook } from '../../../src/modules/notifications/push.js'
import { INBOX_ROUTE } from '../../../src/modules/notifications/target-route.js'
import type { Panel } from '../panel.js'

export const notificationsPanel: Panel = {
  title: 'News and push',
  actions: [
    {
      id: 'send-news',
      label: 'Send news and a test push',
      fields: [
        { name: 'title', label: 'Title', defaultValue: 'Maintenance tonight' },
        { name: 'body', label: 'Text', defaultValue: 'Top-ups pause from 01:00 to 02:00 WIB.' },
        { name: 'targetRoute', label: 'Route', defaultValue: INBOX_ROUTE },
        { name: 'agencyId', label: 'Agency id (empty for all)' },
      ],
      async run({ callPlatformApi }, { title, body, targetRoute, agencyId }) {
        await callPlatformApi('PUT', `/news/${randomUUID()}`, {
          agencyId: agencyId || undefined,
          texts: { en: { title, body }, id: { title, body } },
          targetRoute,
        })
        return 'Sent. An app with notifications turned on shows it as a push.'
      },
    },
  ],
  /** Stands in for APNs and FCM: the app's fake push service polls this with its device token. */
  addRoutes(router, simulator) {
    router.get('/push-messages/:token', (request, response) => {
      const messages = simulator.webhooks
        .filter(({ type }) => type === pushMessageWebhook.type)
        .filter(({ data }) => data.token === request.params.token)
      response.json(messages.map(({ data }) => data))
    })
  },
}
