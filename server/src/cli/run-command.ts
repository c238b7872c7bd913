/** Runs a process's entry function. On failure it prints the message alone and exits with 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error
    console.error(cause instanceof Error && cause.message ? cause.message : cause)
    process.exit(1)
  })
}
