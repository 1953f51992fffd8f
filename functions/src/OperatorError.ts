/** A fault of the deployment. Its message is logged, so it must not contain data of a request. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
