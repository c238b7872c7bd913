import { randomUUID } from 'node:crypto'
import { PROSPECT_CATEGORIES } from '../../../src/modules/talent/tables.js'
import type { Panel } from '../panel.js'

export const talentPanel: Panel = {
  title: 'Talent Pool',
  actions: [
    {
      id: 'add-prospect',
      label: 'Add a prospect',
      fields: [
        { name: 'handle', label: 'Handle', defaultValue: 'andini88' },
        { name: 'contact', label: 'Phone or email', defaultValue: 'andini88@example.com' },
        { name: 'category', label: 'Category', options: PROSPECT_CATEGORIES },
        { name: 'followerCount', label: 'Followers', defaultValue: '24000' },
        { name: 'city', label: 'City', defaultValue: 'Bandung' },
      ],
      async run({ callPlatformApi }, values) {
        const id = randomUUID()
        await callPlatformApi('PUT', `/prospects/${id}`, {
          ...values,
          followerCount: Number(values.followerCount),
          city: values.city || undefined,
        })
        return `${values.handle} is in the Talent Pool with the id ${id}.`
      },
    },
    {
      id: 'remove-prospect',
      label: 'Remove a prospect',
      fields: [{ name: 'id', label: 'Prospect id' }],
      async run({ callPlatformApi }, { id }) {
        await callPlatformApi('DELETE', `/prospects/${id}`)
        return 'The prospect is no longer in the Talent Pool.'
      },
    },
  ],
}
