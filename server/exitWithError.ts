/** Reports the failure of an entry point without a stack trace. */
export function exitWithError(error: Error): never {
  // A refused connection to a dual-stack host is an AggregateError with an empty message.
  console.error(error instanceof AggregateError ? error.errors.join('\n') : error.message);
  process.exit(1);
}
