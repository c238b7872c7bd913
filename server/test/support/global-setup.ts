import type { TestProject } from 'vitest/node'
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js'
import { migrateDatabase } from '../../src/db/migrate.js'

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const name = `sanggar_test_template_${process.pid}`
  await createDatabaseIfMissing(name)
  await migrateDatabase(getDatabaseUrl(name))
  project.provide('templateDatabaseName', name)
  return () => dropDatabase(name)
}
