import { defineOwnerRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import type { ServerModule } from '../module.js'
import { auditEntryOutput } from './schemas.js'
import { listAuditEntries } from './service.js'

const getAuditEntries = defineOwnerRoute({
  method: 'get',
  path: '/audit-entries',
  summary: "List the agency's audit log, newest first",
  query: pageQuery,
  response: createPageSchema(auditEntryOutput),
  handle: (context, { session, query }) => listAuditEntries(context, session.agencyId, query),
})

export const auditModule: ServerModule = { name: 'audit', routes: [getAuditEntries] }
