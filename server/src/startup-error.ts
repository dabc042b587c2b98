/** Something for the operator to mend; its message is printed without a stack. */
export class StartupError extends Error {}

/** A failed query's own message quotes its values, which may be members' words. Its cause's does not. */
export function reasonOf(error: Error): string {
  return (error.cause instanceof Error ? error.cause : error).message;
}
