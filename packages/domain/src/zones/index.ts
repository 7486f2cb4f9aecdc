export {
  classifyPosition,
  getActiveFences,
  type ZoneClassification,
  type ZoneFence,
} from './classifyPosition';
export { isDrift, isMarginalFix, isUsableFix, MAX_USABLE_ACCURACY_M } from './fixQuality';
