import type { commonTexts } from './en/common'

type Domains = { common: typeof commonTexts } & Record<string, { errors?: object }>

/** Gathers every domain's `errors` under one key, where the server's error codes are looked up. */
export function combineTexts<Texts extends Domains>(
  domains: Texts,
): Texts & { errors: typeof commonTexts.errors } {
  return {
    ...domains,
    errors: Object.assign({}, ...Object.values(domains).map((domain) => domain.errors)),
  }
}
