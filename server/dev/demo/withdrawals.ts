import type { Context } from '../../src/context.js'
import type { DemoAgency } from './agency.js'

export async function seedWithdrawals(_context: Context, _agency: DemoAgency): Promise<void> {}
