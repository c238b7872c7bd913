import type { CreatorProfile } from '@/api/creators'
import type { BonusDetail, Recap } from '@/api/recaps'

export const LEVEL_1 = {
  level: 1,
  minDiamonds: 10_000,
  minHours: 20,
  minValidDays: 0,
  bonusIdr: 200_000,
}
const CREATOR = {
  id: 'dinda',
  handle: 'dinda.ayu',
  displayName: 'Dinda Ayu',
  status: 'active',
  ugcEnabled: true,
} as const
const FIGURES = {
  diamonds: 12_000,
  liveMinutes: 1199,
  royaltyIdr: 900_000,
  commissionIdr: 180_000,
  bonusIdr: 0,
  deductionIdr: 0,
  netIdr: 720_000,
}
const DECEMBER = {
  month: '2026-12',
  isProvisional: false,
  isPaidExternally: false,
  isWithdrawable: true,
  coveredDayCount: 31,
  terms: { rateIdr: 75, commissionPct: 20, levels: [LEVEL_1] },
}

export const RECAP: Recap = {
  ...DECEMBER,
  calculatedAt: '2027-01-05T03:00:00Z',
  totals: { ...FIGURES, creatorCount: 1, bonusIdr: 200_000, netIdr: 920_000 },
}

export const DETAIL: BonusDetail = {
  ...DECEMBER,
  ...FIGURES,
  creator: CREATOR,
  validDays: 9,
  levelReached: null,
  nextLevel: { ...LEVEL_1, shortfall: { diamonds: 0, liveMinutes: 1, validDays: 0 } },
}

export const EMPTY_PAGE = { items: [], nextCursor: null }

export const PROFILE: CreatorProfile = {
  ...CREATOR,
  agencyId: 'agency-1',
  externalId: null,
  bankLabel: null,
  joinedAt: '2026-03-01T03:00:00Z',
  aliases: [],
  availableNetIdr: 720_000,
  overpaidIdr: 0,
}
