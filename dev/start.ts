import { fork, spawn, type ChildProcess } from 'node:child_process'
import { existsSync } from 'node:fs'

// `npm run dev`: starts the server, then Expo. When either one ends, so does the other.

const children: ChildProcess[] = []

function stopChildren(): void {
  for (const child of children) child.kill()
}

function superviseChild(child: ChildProcess): void {
  children.push(child)
  child.once('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0
    stopChildren()
  })
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server")
  process.exit(1)
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren)

const server = fork('dev/main.ts', {
  cwd: 'server',
  execArgv: ['--import', './dev/register-tsx.js'],
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
})
superviseChild(server)
server.once('message', () => {
  const expoArguments = [
    require.resolve('expo/bin/cli'),
    'start',
    './dev',
    ...process.argv.slice(2),
  ]
  superviseChild(spawn(process.execPath, expoArguments, { stdio: 'inherit' }))
})
