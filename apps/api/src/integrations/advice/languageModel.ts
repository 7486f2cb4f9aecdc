import { normalizeText } from '@roamwell/contracts/common';
import OpenAI from 'openai';
import type { ChatCompletion } from 'openai/resources/chat/completions';

import type { AdviceModel } from './adviceModel';
import { buildPrompt } from './prompt';

/** Leaves 3 s of the app's 15 s for the database and the network. */
const DEFAULT_TIMEOUT_MS = 12_000;
const MAX_OUTPUT_TOKEN_COUNT = 1024;
/** Keeps every answer short enough to be saved as a plan. */
const MAX_ANSWER_LENGTH = 16_000;
/** Some servers leave a reasoning model's intermediate output in the content. */
const REASONING_PATTERN = /^\s*<think>.*?(<\/think>|$)/s;
const DRUG_DOSE_PATTERN = /\d\s*(mg|mcg|µg|milligrams?|micrograms?)\b/i;

type LanguageModelOptions = {
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  timeoutMs?: number;
};

function extractAnswer({ choices: [choice] }: ChatCompletion): string {
  const answer = normalizeText((choice.message.content ?? '').replace(REASONING_PATTERN, ''));
  if (!answer) throw new Error('Completion content is empty');
  if (choice.finish_reason === 'length') {
    throw new Error(`Completion is truncated (max_tokens is ${MAX_OUTPUT_TOKEN_COUNT})`);
  }
  if (answer.length > MAX_ANSWER_LENGTH) {
    throw new Error(`Completion length ${answer.length} exceeds ${MAX_ANSWER_LENGTH}`);
  }
  if (DRUG_DOSE_PATTERN.test(answer)) throw new Error('Completion contains a drug dose');
  return answer;
}

/** A self-hosted model behind the OpenAI-compatible chat API at `baseUrl`. */
export function createLanguageModel({
  baseUrl,
  modelName,
  apiKey = 'none',
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: LanguageModelOptions): AdviceModel {
  const headers = { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' };
  // The SDK reads each omitted option from an OPENAI_* variable. It also adds headers from those
  // variables with no option to prevent it, so `fetch` replaces its headers.
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey,
    logLevel: 'off',
    maxRetries: 0,
    fetch: (url, init) => fetch(url, { ...init, headers, redirect: 'error' }),
  });
  return {
    source: 'languageModel',
    async generateAnswer(request) {
      const completion = await client.chat.completions.create(
        { model: modelName, messages: buildPrompt(request), max_tokens: MAX_OUTPUT_TOKEN_COUNT },
        // The SDK's `timeout` ends at the response headers; a signal also covers the body.
        { signal: AbortSignal.timeout(timeoutMs) },
      );
      return extractAnswer(completion);
    },
  };
}
