export { isSameFenceContent } from './fenceContent';
export {
  type FenceValidation,
  MAX_FENCE_ACRES,
  MIN_FENCE_ACRES,
  validateFence,
} from './validateFence';
