import { hash, verify } from '@node-rs/argon2'

// The library's defaults are argon2id with 19 MiB of memory, 2 iterations and 1 lane.

export const hashPassword = (password: string): Promise<string> => hash(password)

export const verifyPassword = (passwordHash: string, password: string): Promise<boolean> =>
  verify(passwordHash, password)

export const hashPin = (pin: string, pepper: string): Promise<string> =>
  hash(pin, { secret: Buffer.from(pepper) })

export const verifyPin = (pinHash: string, pin: string, pepper: string): Promise<boolean> =>
  verify(pinHash, pin, { secret: Buffer.from(pepper) })
