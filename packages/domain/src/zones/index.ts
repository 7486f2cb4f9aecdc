export { classifyPosition, getActiveFences, type ZoneFence } from './classifyPosition';
export { isDrift, isMarginalFix, isUsableFix } from './fixQuality';
