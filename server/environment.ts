import { z } from 'zod';

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL');
export const portSchema = z.coerce.number().int().min(0).max(65_535).default(3000);
export const plannerTimeoutSchema = z.coerce.number().int().min(1).max(3600).default(30);
export const logLevelSchema = z.enum(['silent', 'error', 'warn', 'info']);

/** An empty variable counts as unset. The error names each bad variable, never its value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}` : `${name} is not set.`;
  });
  throw new Error(messages.join('\n'));
}
