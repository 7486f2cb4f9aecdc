export { parseCoordinates } from './parseCoordinates';
