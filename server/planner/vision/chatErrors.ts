// Response bodies can quote the request, so they are classified here and never logged.

type ChatFailure = { cause: string; isTransient: boolean };

const CAUSES_BY_BODY: [RegExp, string][] = [
  [
    /image input is not supported|not a multimodal model|at most 0 image/i,
    'PLANNER_MODEL has no vision support, or its projector file is not loaded',
  ],
  [
    /exceed_context_size|context size|maximum (?:context|model) length/i,
    'the request exceeds the context size of the model server',
  ],
  [/failed to load image|invalid image input/i, 'the model server could not decode the image'],
];

const CAUSES_BY_STATUS: Record<number, string> = {
  401: 'the model server rejected PLANNER_KEY',
  403: 'the model server rejected PLANNER_KEY',
  404: 'PLANNER_MODEL or the path of PLANNER_URL was not found',
  429: 'the model server is busy',
  503: 'the model server is busy',
};

const TRANSIENT_STATUSES = [429, 502, 503];

function findCause(status: number, body: string): string {
  if (status === 503 && /loading model/i.test(body)) return 'the model is still loading';
  const causeFromBody = CAUSES_BY_BODY.find(([pattern]) => pattern.test(body))?.[1];
  return causeFromBody ?? CAUSES_BY_STATUS[status] ?? 'the model server returned an error';
}

export function classifyErrorResponse(status: number, body: string): ChatFailure {
  return {
    cause: `${findCause(status, body)} (HTTP ${status})`,
    isTransient: TRANSIENT_STATUSES.includes(status),
  };
}
