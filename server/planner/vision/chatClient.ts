// A client for the subset of /v1/chat/completions that llama.cpp, Ollama and vLLM all support.
import { setTimeout } from 'node:timers/promises';

import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import { PlannerError } from '@/server/planner/planner';

import { classifyErrorResponse } from './chatErrors';

export type ChatSettings = { url: string; model: string; key?: string };

type ContentPart =
  { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export type ChatRequest = {
  messages: { role: 'system' | 'user'; content: string | ContentPart[] }[];
  /** A JSON Schema that constrains decoding. */
  replySchema?: object;
  maxTokens: number;
  temperature: number;
};

export type ChatReply = { content: string; finishReason: string | null };

const ATTEMPT_DELAYS_MS = [0, 250, 500, 1000, 2000, 4000, 4000, 4000];
const MAX_RESPONSE_BYTES = 1_000_000;

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

export function createImagePart(jpeg: Buffer): ContentPart {
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return { type: 'image_url', image_url: { url } };
}

function createRequestBody(model: string, request: ChatRequest) {
  const { messages, replySchema, maxTokens, temperature } = request;
  return {
    model,
    messages,
    temperature,
    stream: false,
    max_tokens: maxTokens,
    // Ollama reads only the first switch, and older llama.cpp builds only the second.
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
    response_format: replySchema && {
      type: 'json_schema',
      json_schema: { name: 'reply', schema: replySchema },
    },
  };
}

function postRequest(settings: ChatSettings, request: ChatRequest, signal: AbortSignal) {
  return axios.post('/v1/chat/completions', createRequestBody(settings.model, request), {
    baseURL: settings.url.replace(/\/v1\/?$/, ''),
    headers: { Authorization: settings.key && `Bearer ${settings.key}` },
    maxContentLength: MAX_RESPONSE_BYTES,
    // A photo goes to PLANNER_URL and nowhere else.
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
    signal,
  });
}

function parseCompletion(body: unknown): ChatReply {
  const completion = completionSchema.safeParse(body);
  if (!completion.success) {
    throw new PlannerError('The response from PLANNER_URL is not a chat completion.');
  }
  const [{ message, finish_reason }] = completion.data.choices;
  return { content: message.content ?? '', finishReason: finish_reason ?? null };
}

/** Retries a loading or busy server. Aborting closes the connection, which stops the model. */
export async function requestChatReply(
  settings: ChatSettings,
  request: ChatRequest,
  signal: AbortSignal,
): Promise<ChatReply> {
  let lastCause = 'the model had not replied';
  try {
    for (const delayMs of ATTEMPT_DELAYS_MS) {
      await setTimeout(delayMs, undefined, { signal });
      const { status, data } = await postRequest(settings, request, signal);
      if (status === 200) return parseCompletion(data);

      const { cause, isTransient } = classifyErrorResponse(status, JSON.stringify(data));
      lastCause = cause;
      if (!isTransient) break;
    }
  } catch (error) {
    if (signal.aborted) throw new PlannerError(`The chat request was aborted: ${lastCause}.`);
    if (!isAxiosError(error)) throw error;
    // An AxiosError holds the photo and the key, so only its code is kept.
    lastCause = `no valid response from PLANNER_URL (${error.code})`;
  }
  throw new PlannerError(`The chat request failed: ${lastCause}.`);
}
