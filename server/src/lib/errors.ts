/** A failure whose message tells the operator the cause and the fix. Printed without a stack. */
export class OperatorError extends Error {
  override readonly name: string = 'OperatorError';
}
