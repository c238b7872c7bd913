import type { Account, Backend } from './backend'

/** Returns the path of the Creator Bonus Detail of the latest month's top earner. */
export async function getTopCreatorPath(backend: Backend, account: Account): Promise<string> {
  const { displayedMonth } = await backend.callAsOwner(account, 'GET', '/recaps')
  const { items } = await backend.callAsOwner(account, 'GET', `/recaps/${displayedMonth}/creators`)
  return `/recap/${displayedMonth}/creators/${items[0].creatorId}`
}
