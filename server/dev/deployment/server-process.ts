import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { DEV_PIN_PEPPER, DEV_PLATFORM_API_KEY } from '../credentials.js'

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

/** The built server, or another script with a `/health` route, in a process of its own. */
export class ServerProcess {
  readonly url: string
  private child!: ChildProcess
  private exit!: Promise<unknown[]>

  private constructor(
    private readonly port: number,
    private readonly settings: Record<string, string>,
    private readonly nodeArguments: string[],
  ) {
    this.url = `http://127.0.0.1:${port}`
  }

  static async start(
    settings: Record<string, string>,
    nodeArguments = ['dist/main.js'],
  ): Promise<ServerProcess> {
    const server = new ServerProcess(await findFreePort(), settings, nodeArguments)
    await server.launch()
    return server
  }

  get pid(): number | undefined {
    return this.child.pid
  }

  /** Starts the process, again on the same port if it has stopped, and waits until it is healthy. */
  async launch(): Promise<void> {
    const env = {
      PORT: String(this.port),
      PUBLIC_URL: this.url,
      PLATFORM_API_KEY: DEV_PLATFORM_API_KEY,
      PIN_PEPPER: DEV_PIN_PEPPER,
      ...this.settings,
    }
    this.child = spawn(process.execPath, this.nodeArguments, {
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    })
    this.exit = once(this.child, 'exit')
    while (!(await fetch(`${this.url}/health`).catch(() => undefined))?.ok) {
      if (this.child.exitCode !== null) {
        throw new Error(`The process exited with ${this.child.exitCode} at start`)
      }
      await sleep(50)
    }
  }

  /** Returns the exit code, which is null if the signal ended the process. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<unknown> {
    this.child.kill(signal)
    const [exitCode] = await this.exit
    return exitCode
  }
}
