import type { Performance } from '../../src/modules/recaps/calculation.js'
import { createRandom } from './random.js'

const GIVEN_NAMES =
  'Dinda Raka Melati Gilang Nadia Yoga Sekar Bayu Laras Fajar Tiara Rizky Intan Dimas Citra Arif Wulan Bagas Ayu Reza Putri Andi Kirana Galih Salsa Hendra Mega Ilham Nabila'.split(
    ' ',
  )
const FAMILY_NAMES =
  'Ayu Pratama Kusuma Ramadhan Safitri Wibowo Ningrum Aji Putri Nugroho Lestari Hidayat Permata Saputra Siregar Wijaya Utami Nasution Maharani Setiawan Lubis Gunawan Anggraini'.split(
    ' ',
  )
const HANDLE_SEPARATORS = ['.', '_', '']

export type DemoPerson = { handle: string; displayName: string; externalId: string }

/** Returns the person at `index`. Handles are unique for any index. */
export function createDemoPerson(index: number): DemoPerson {
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length]
  const familyName = FAMILY_NAMES[index % FAMILY_NAMES.length]
  const suffix = index < 60 ? '' : index
  return {
    displayName: `${givenName} ${familyName}`,
    handle: `${givenName}${HANDLE_SEPARATORS[index % 3]}${familyName}${suffix}`.toLowerCase(),
    externalId: String(7_300_000_000_000_000_000n + BigInt(index)),
  }
}

/** A few large earners and a long tail, growing by about 5% a month. Valid for a 28-day month. */
export function createDemoPerformance(index: number, monthsAgo: number): Performance {
  const random = createRandom(index * 100 + monthsAgo)
  if (index > 25 && random.nextInteger(1, 14) === 1) {
    return { diamonds: 0, liveMinutes: 0, validDays: 0 }
  }
  const typicalDiamonds = (2_600_000 / (index + 4) ** 1.3) * 0.95 ** monthsAgo
  const seasonFactor = createRandom(monthsAgo).nextInteger(92, 108) / 100
  const diamonds = Math.round((typicalDiamonds * seasonFactor * random.nextInteger(70, 130)) / 100)
  const liveMinutes = Math.min(
    11_000,
    Math.round((diamonds ** 0.42 * random.nextInteger(240, 440)) / 10),
  )
  return {
    diamonds,
    liveMinutes,
    validDays: Math.min(28, Math.floor(liveMinutes / random.nextInteger(130, 240))),
  }
}
