export {
  classifyPosition,
  getActiveFences,
  type ZoneClassification,
  type ZoneFence,
} from './classifyPosition';
export { isDrift, isMarginalFix, isUsableFix } from './fixQuality';
