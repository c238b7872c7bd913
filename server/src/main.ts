import { collectDefaultMetrics } from 'prom-client'
import { runCommand } from './cli/run-command.js'
import { readConfig } from './config.js'
import { systemClock } from './lib/clock.js'
import { createLogger } from './lib/logger.js'
import { startParserWorker } from './modules/reports/parser/parse-report.js'
import { startServer } from './server.js'

runCommand(async () => {
  const config = readConfig(process.env)
  const logger = createLogger(config.LOG_LEVEL)
  collectDefaultMetrics()
  const server = await startServer({ config, logger, clock: systemClock })
  startParserWorker()
  logger.info({ port: server.port }, 'Server started')
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => runCommand(server.stop))
})
