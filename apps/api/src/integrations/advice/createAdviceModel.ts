import { calculateAnswer } from '@roamwell/domain/advice';

import type { Settings } from '../../core/settings';
import { loadArticles } from '../library/loadArticles';
import type { AdviceModel } from './adviceModel';
import { createLanguageModel } from './languageModel';

const calculatedModel: AdviceModel = {
  source: 'calculated',
  generateAnswer: async (request) => calculateAnswer(request, await loadArticles()),
};

/** Without `adviceModelUrl`, answers are calculated in this process. */
export function createAdviceModel({
  adviceModelUrl: baseUrl,
  adviceModelName: modelName,
  adviceModelApiKey: apiKey,
}: Pick<Settings, 'adviceModelUrl' | 'adviceModelName' | 'adviceModelApiKey'>): AdviceModel {
  return baseUrl ? createLanguageModel({ baseUrl, modelName, apiKey }) : calculatedModel;
}
