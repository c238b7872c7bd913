import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import cors from 'cors'
import type { Logger } from 'pino'
import { readConfig } from '../src/config.js'
import { startServer, type RunningServer } from '../src/server.js'
import { createAdjustableClock } from './adjustable-clock.js'
import { DEV_PIN_PEPPER, DEV_PLATFORM_API_KEY, DEV_WEBHOOK_SECRET } from './credentials.js'
import { createFaultSwitch } from './fault-switch.js'
import { createSimulatorApp } from './simulator/app.js'
import type { Simulator } from './simulator/panel.js'

export type EnvironmentOptions = {
  databaseUrl: string
  /** The host name in the addresses that the server and the simulator give out. */
  host: string
  apiPort: number
  simulatorPort: number
  logger: Logger
  runsJobs: boolean
  /** Settings that replace the development defaults. An empty value unsets one. */
  settings?: Record<string, string | undefined>
}

export type Environment = RunningServer & { url: string; simulator: Simulator }

async function callPlatformApi(
  apiUrl: string,
  method: string,
  path: string,
  body?: object,
): Promise<unknown> {
  const response = await fetch(`${apiUrl}/platform${path}`, {
    method,
    body: JSON.stringify(body),
    headers: {
      authorization: `Bearer ${DEV_PLATFORM_API_KEY}`,
      'content-type': 'application/json',
    },
  })
  const result = (await response.json()) as { message?: string }
  if (!response.ok) throw new Error(result.message)
  return result
}

/** Starts the real server beside the platform simulator, which also hosts the AI stand-in. */
export async function startEnvironment(options: EnvironmentOptions): Promise<Environment> {
  const simulatorServer = createServer().listen(options.simulatorPort)
  await once(simulatorServer, 'listening')
  const simulatorPort = (simulatorServer.address() as AddressInfo).port
  const simulatorLoopbackUrl = `http://127.0.0.1:${simulatorPort}`

  const clock = createAdjustableClock()
  const faultSwitch = createFaultSwitch()
  const config = readConfig({
    PLATFORM_CHECKOUT_URL: `${simulatorLoopbackUrl}/checkouts`,
    PLATFORM_WEBHOOK_URL: `${simulatorLoopbackUrl}/webhooks`,
    PLATFORM_WEBHOOK_SECRET: DEV_WEBHOOK_SECRET,
    AI_BASE_URL: `${simulatorLoopbackUrl}/ai/v1`,
    AI_CHAT_MODEL: 'stand-in',
    AI_IMAGE_MODEL: 'stand-in',
    ...options.settings,
    DATABASE_URL: options.databaseUrl,
    PORT: String(options.apiPort),
    PUBLIC_URL: `http://${options.host}:${options.apiPort}`,
    PLATFORM_API_KEY: DEV_PLATFORM_API_KEY,
    PIN_PEPPER: DEV_PIN_PEPPER,
  })
  const server = await startServer({
    config,
    clock,
    logger: options.logger,
    runsJobs: options.runsJobs,
    middleware: [
      cors({ exposedHeaders: 'Content-Disposition', maxAge: 600 }),
      faultSwitch.middleware,
    ],
  })
  // With `apiPort` 0, the port is known only after listening.
  config.PUBLIC_URL = `http://${options.host}:${server.port}`

  const simulator: Simulator = {
    url: `http://${options.host}:${simulatorPort}`,
    context: server.context,
    clock,
    faultSwitch,
    webhooks: [],
    callPlatformApi: (method, path, body) =>
      callPlatformApi(`http://127.0.0.1:${server.port}`, method, path, body),
  }
  simulatorServer.on('request', createSimulatorApp(simulator))

  async function stop(): Promise<void> {
    await server.stop()
    simulatorServer.close().closeAllConnections()
  }
  return { ...server, url: config.PUBLIC_URL, simulator, stop }
}
