/** Writes the cause of a handled failure to the local console. */
export function logFailure(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed:`, error);
}
