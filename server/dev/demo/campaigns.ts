import type { Context } from '../../src/context.js'
import type { DemoAgency } from './agency.js'

export async function seedCampaigns(_context: Context, _agency: DemoAgency): Promise<void> {}
