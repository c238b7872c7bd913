import { writeFileSync } from 'node:fs'
import { listInputLimits } from '../http/input-limits.js'
import { createOpenApiDocument } from '../http/openapi.js'
import { modules, routes } from '../modules/index.js'

function writeJson(path: string, value: object): void {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`)
}

writeJson('openapi.json', createOpenApiDocument(modules))
writeJson('../src/api/input-limits.json', listInputLimits(routes))
