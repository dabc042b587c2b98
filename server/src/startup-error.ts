/** Something for the operator to mend; its message is printed without a stack. */
export class StartupError extends Error {}
