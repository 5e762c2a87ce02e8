const ERROR_NAME = /^\w+$/;
const STACK_FRAME = /^ {4}at .*(:\d+:\d+\)?|\(native\))$/;

function getStackFrames(error: Error): string[] {
  // `stack` begins with the message, whose lines can look like frames.
  const messageLineCount = String(error.message).split('\n').length;
  const stackLines = (error.stack ?? '').split('\n');
  return stackLines.slice(messageLineCount).filter((line) => STACK_FRAME.test(line));
}

function createError(name: string, stackFrames: string[]): Error {
  // Crashlytics displays the message and drops the name, so the message repeats the name.
  const error = new Error(name);
  error.name = name;
  error.stack = [name, ...stackFrames].join('\n');
  return error;
}

/** Copies only the name and stack frames. Every other property can hold user content. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return createError('NonErrorValue', []);
  return createError(ERROR_NAME.test(error.name) ? error.name : 'Error', getStackFrames(error));
}
