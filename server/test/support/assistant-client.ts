import type { Response } from 'supertest'
import { expect, vi } from 'vitest'
import type { TestAgency } from './test-agency.js'

const WAIT_OPTIONS = { timeout: 10_000 }

/** Returns the id of the thread. */
export async function askQuestion(
  agency: TestAgency,
  text = 'Who should I call?',
  threadId?: string,
): Promise<string> {
  return (await agency.post('/ai/chat', { text, threadId }).expect(200)).body.id
}

/** Waits until the thread's last message has the `expected` fields, and returns the thread. */
export function waitForReply(
  agency: TestAgency,
  threadId: string,
  expected: object = { status: 'complete' },
): Promise<Response['body']> {
  return vi.waitFor(async () => {
    const { body: thread } = await agency.get(`/ai/threads/${threadId}`).expect(200)
    expect(thread.messages.at(-1)).toMatchObject(expected)
    return thread
  }, WAIT_OPTIONS)
}
