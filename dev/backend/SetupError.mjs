/** A problem with the developer's machine. Its message says how to fix it. */
export class SetupError extends Error {}
