import { buildPlan, type PlanProposal } from '@/rules/planning/buildPlan';
import { buildSplit } from '@/rules/planning/buildSplit';
import { validateCandidates } from '@/rules/planning/candidateSteps';
import { findMentionedObject } from '@/rules/planning/words';
import type { PlanInput, Planner } from '@/server/planner/planner';

import { requestChatReply, type ChatReply, type ChatSettings } from './chatClient';
import { InvalidReplyError, parseReply } from './parseReply';
import { createPlanChatRequest, planReplySchema } from './planPrompt';
import { createSplitChatRequest, splitReplySchema } from './splitPrompt';

/** At the first temperature, a second sample would repeat the invalid reply. */
const RETRY_TEMPERATURE = 0.7;

function parseProposal(reply: ChatReply, { existingSteps }: PlanInput): PlanProposal {
  const { objects, scene, steps } = parseReply(planReplySchema, reply);
  const candidates = steps.flatMap((step) => {
    const objectName = findMentionedObject(step.do, objects);
    return objectName ? [{ text: step.do, zone: step.at, minutes: step.min, objectName }] : [];
  });
  // A first list made only of filler steps would say nothing about the photo.
  const needsOwnStep = scene === 'mess' && existingSteps.length === 0;
  if (needsOwnStep && validateCandidates(candidates, []).length === 0) {
    throw new InvalidReplyError(`The model reply has no valid step among ${steps.length}.`);
  }
  return { scene, candidates };
}

/** An invalid reply proposes nothing, which selects the rule-based splitter. */
function parseChildTexts(reply: ChatReply): string[] {
  try {
    return parseReply(splitReplySchema, reply).steps;
  } catch (error) {
    if (error instanceof InvalidReplyError) return [];
    throw error;
  }
}

export function createVisionPlanner(settings: ChatSettings): Planner {
  async function requestProposal(input: PlanInput, signal: AbortSignal): Promise<PlanProposal> {
    const request = await createPlanChatRequest(input);
    try {
      return parseProposal(await requestChatReply(settings, request, signal), input);
    } catch (error) {
      if (!(error instanceof InvalidReplyError)) throw error;
      const retryRequest = { ...request, temperature: RETRY_TEMPERATURE };
      return parseProposal(await requestChatReply(settings, retryRequest, signal), input);
    }
  }

  return {
    async createPlan(input, signal) {
      return buildPlan(await requestProposal(input, signal), input);
    },

    async splitStep(input, signal) {
      const reply = await requestChatReply(settings, createSplitChatRequest(input), signal);
      return buildSplit(parseChildTexts(reply), input);
    },
  };
}
