/** An error in the format of the OpenAI protocol. */
export function createErrorBody(type: string, message: string): object {
  return { error: { message: `Stand-in: ${message}`, type, param: null, code: null } }
}
