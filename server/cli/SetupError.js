/** A problem that whoever runs the command can fix: shown without a stack trace. */
export class SetupError extends Error {}
