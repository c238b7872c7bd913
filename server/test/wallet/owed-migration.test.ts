import { randomUUID } from 'node:crypto'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { expect, onTestFinished, test } from 'vitest'
import { createTemporaryDatabase } from '../../dev/deployment/temporary-database.js'

const MIGRATION_INDEX = 15

test('0015_owed_invalidation keeps wallets and transactions, and empties the cache', async () => {
  const { pool, drop } = await createTemporaryDatabase({ isMigrated: false })
  onTestFinished(drop)
  const migrations = readMigrationFiles({ migrationsFolder: 'migrations' }).map(({ sql }) =>
    sql.join(''),
  )
  for (const migration of migrations.slice(0, MIGRATION_INDEX)) await pool.query(migration)
  const id = randomUUID()
  await pool.query(`
    insert into agencies values ('${id}', 'Bintang', 2000, 'Asia/Jakarta', 'bintang', 'A1', now());
    insert into wallets values ('${id}', 700);
    insert into transactions (agency_id, type, amount_idr, status, ref_id, created_at)
      values ('${id}', 'settlement', 700, 'success', '${id}', now());
    insert into owed_snapshots values ('${id}', 500, '1', 0)`)

  await pool.query(migrations[MIGRATION_INDEX]!)

  const { rows } = await pool.query(`
    select balance_idr, amount_idr, owed_idr
    from wallets join transactions using (agency_id) left join owed_snapshots using (agency_id)`)
  expect(rows).toEqual([{ balance_idr: '700', amount_idr: '700', owed_idr: null }])
})
