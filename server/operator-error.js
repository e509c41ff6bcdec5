/** A problem that whoever runs the command can put right. It is shown as one line, with no stack. */
export class OperatorError extends Error {}
