/** A problem that the operator can fix. Its message is one line that says what to do. */
export class SetupError extends Error {
  override readonly name = "SetupError";
}
