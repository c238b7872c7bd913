import { z } from 'zod/v3'
import { createResolver } from '@/lib/form-resolver'
import { createNumberRule, createTextRule } from '@/lib/validation'

const rankRule = createNumberRule({ minimum: 1, maximum: 10 })
const resolver = createResolver(
  z.object({
    name: createTextRule({ minLength: 1, maxLength: 9 }).refine(Boolean, 'Second issue'),
    prizes: z.array(z.object({ rank: rankRule })),
    optionalRank: rankRule.or(z.null()),
  }),
)

const validateValues = (values) =>
  resolver(values, undefined, { fields: {}, shouldUseNativeValidation: false })

test("valid values resolve to the schema's output", () => {
  expect(validateValues({ name: ' Sprint ', prizes: [], optionalRank: null })).toEqual({
    values: { name: 'Sprint', prizes: [], optionalRank: null },
    errors: {},
  })
})

test("each field gets its first issue in the owner's language, also in an array or a union", () => {
  const values = { name: '', prizes: [{ rank: 1 }, { rank: null }], optionalRank: 11 }
  expect(validateValues(values)).toMatchObject({
    errors: {
      name: { message: 'Fill this in.' },
      prizes: [undefined, { rank: { message: 'Fill this in.' } }],
      optionalRank: { message: expect.stringMatching(/ 10\b/) },
    },
  })
})
