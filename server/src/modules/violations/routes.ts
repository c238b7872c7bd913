import { z } from 'zod'
import { defineOwnerRoute, definePinRoute, definePlatformRoute } from '../../http/define-route.js'
import { createPageSchema } from '../../http/pagination.js'
import { emptySchema, idParams, positiveAmountInput } from '../../http/schemas.js'
import type { AuditRecord } from '../audit/service.js'
import { getCreator, getCreatorOfAnyAgency } from '../creators/lookup.js'
import type { ServerModule } from '../module.js'
import { getMonthViolations, listBoardEntries } from './queries.js'
import {
  boardEntryOutput,
  boardQuery,
  creatorMonthParams,
  monthViolationsOutput,
  violationInput,
  violationOutput,
} from './schemas.js'
import { addViolation, attachDeduction, reverseDeduction } from './service.js'

function toAuditRecord(
  action: AuditRecord['action'],
  { handle, month, deductionIdr }: z.input<typeof violationOutput>,
): AuditRecord {
  return { action, subject: handle, month, amountIdr: deductionIdr || null }
}

const getBoard = defineOwnerRoute({
  method: 'get',
  path: '/violations',
  summary: 'List the violation board with masked names, newest first',
  query: boardQuery,
  response: createPageSchema(boardEntryOutput),
  handle: (context, { session, query }) => listBoardEntries(context, session.agencyId, query),
})

const getCreatorViolations = defineOwnerRoute({
  method: 'get',
  path: '/creators/{id}/violations/{month}',
  summary: "Get a creator's violations of a month, and what can still be deducted",
  params: creatorMonthParams,
  response: monthViolationsOutput,
  handle: async (context, { session, params }) =>
    getMonthViolations(
      context,
      await getCreator(context, session.agencyId, params.id),
      params.month,
    ),
})

const postViolation = definePinRoute({
  method: 'post',
  path: '/violations',
  summary: 'Add a violation. With a deduction, it cuts the bonus and needs the PIN',
  body: violationInput,
  response: violationOutput,
  requiresPin: (body) => Boolean(body.deductionIdr),
  handle: (context, { session, body }) => addViolation(context, session.agencyId, body),
  describeAudit: (violation) =>
    toAuditRecord(violation.deductionIdr > 0n ? 'bonus_cut' : 'violation_added', violation),
})

const postDeduction = definePinRoute({
  method: 'post',
  path: '/violations/{id}/deduction',
  summary: 'Attach a deduction to a violation that has none',
  params: idParams,
  body: z.object({ deductionIdr: positiveAmountInput }),
  response: violationOutput,
  handle: (context, { session, params, body }) =>
    attachDeduction(context, session.agencyId, params.id, body.deductionIdr),
  describeAudit: (violation) => toAuditRecord('bonus_cut', violation),
})

const postReversal = definePinRoute({
  method: 'post',
  path: '/violations/{id}/reverse',
  summary: "Reverse a violation's deduction. The record stays",
  params: idParams,
  body: emptySchema,
  response: violationOutput,
  handle: (context, { session, params }) => reverseDeduction(context, session.agencyId, params.id),
  describeAudit: (violation) => toAuditRecord('bonus_restored', violation),
})

const getViolationsForPlatform = definePlatformRoute({
  method: 'get',
  path: '/platform/creators/{id}/violations/{month}',
  summary: "Get a creator's violations and deductions of a month",
  params: creatorMonthParams,
  response: monthViolationsOutput.pick({ violations: true }),
  handle: async (context, { params }) =>
    getMonthViolations(context, await getCreatorOfAnyAgency(context, params.id), params.month),
})

export const violationsModule: ServerModule = {
  name: 'violations',
  routes: [
    getBoard,
    getCreatorViolations,
    postViolation,
    postDeduction,
    postReversal,
    getViolationsForPlatform,
  ],
}
