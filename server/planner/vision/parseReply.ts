import type { z } from 'zod';

import { PlannerError } from '@/server/planner/planner';

import type { ChatReply } from './chatClient';

/** The server worked, but the model's text is unusable. Another sample may succeed. */
export class InvalidReplyError extends PlannerError {}

/** Some servers ignore the schema, so reasoning, code fences or prose may surround the JSON. */
function parseJsonObject(content: string): unknown {
  const replyText = content.replace(/^[^]*<\/think>/, '');
  try {
    return JSON.parse(replyText.slice(replyText.indexOf('{'), replyText.lastIndexOf('}') + 1));
  } catch {
    throw new InvalidReplyError('The model reply is not a JSON object.');
  }
}

export function parseReply<Schema extends z.ZodType>(
  schema: Schema,
  { content, finishReason }: ChatReply,
): z.output<Schema> {
  if (!content.trim()) {
    throw new InvalidReplyError('The model reply is empty. Check that thinking is disabled.');
  }
  if (finishReason !== 'stop') {
    throw new InvalidReplyError('The model reply is truncated: finish_reason is not "stop".');
  }
  const result = schema.safeParse(parseJsonObject(content));
  if (!result.success) throw new InvalidReplyError('The model reply does not match the schema.');
  return result.data;
}
