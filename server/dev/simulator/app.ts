import cors from 'cors'
import express, { type Express, type Request, type Response } from 'express'
import { Webhook as WebhookVerifier } from 'standardwebhooks'
import { createChatRouter } from '../ai-stand-in/chat.js'
import { createImagesRouter } from '../ai-stand-in/images.js'
import { DEV_WEBHOOK_SECRET } from '../credentials.js'
import { renderPanelsPage } from './page.js'
import type { Action, ReceivedWebhook, Simulator } from './panel.js'
import { panels } from './panels/index.js'

function receiveWebhook(simulator: Simulator, request: Request, response: Response): void {
  const headers = request.headers as Record<string, string>
  const { type, data } = new WebhookVerifier(DEV_WEBHOOK_SECRET).verify(
    request.body,
    headers,
  ) as ReceivedWebhook
  simulator.webhooks.push({ id: String(headers['webhook-id']), type, data })
  response.sendStatus(204)
}

async function serveAction(
  simulator: Simulator,
  action: Action,
  request: Request,
  response: Response,
): Promise<void> {
  const defaults = (action.fields ?? []).map((field) => [
    field.name,
    field.defaultValue ?? field.options?.[0] ?? '',
  ])
  const { status, message } = await action
    .run(simulator, { ...Object.fromEntries(defaults), ...request.body })
    .then(
      (message) => ({ status: 200, message }),
      (error: Error) => ({ status: 400, message: error.message }),
    )
  if (request.is('urlencoded')) response.redirect(303, `/?${new URLSearchParams({ message })}`)
  else response.status(status).json({ message })
}

export function createSimulatorApp(simulator: Simulator): Express {
  const app = express()
  app.post('/webhooks', express.text({ type: 'application/json' }), (request, response) =>
    receiveWebhook(simulator, request, response),
  )
  app.use(cors(), express.json({ limit: '1mb' }), express.urlencoded())
  app.get('/webhooks', (_request, response) => response.json(simulator.webhooks))
  app.get('/', (request, response) =>
    response.send(renderPanelsPage(panels, simulator.webhooks, request.query.message)),
  )
  app.use('/ai/v1', createChatRouter(), createImagesRouter())
  for (const panel of panels) {
    panel.addRoutes?.(app, simulator)
    for (const action of panel.actions) {
      app.post(`/actions/${action.id}`, (request, response) =>
        serveAction(simulator, action, request, response),
      )
    }
  }
  return app
}
