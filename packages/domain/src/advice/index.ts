export {
  type AdviceRequest,
  appendVetNote,
  calculateAnswer,
  containsPlan,
  PLAN_BUILDERS,
} from './answers';
export { createArticleSearch } from './articleSearch';
export { buildDogData } from './dogData';
export { resolveQuestion } from './questions';
export { isUrgentQuestion } from './urgency';
