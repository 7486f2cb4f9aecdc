import { runEntryPoint, StartupError } from '@roamwell/api/core/startupError';

import { checkContainmentCases, checkFenceCases, checkPointCases } from './geometryCases';
import { checkMovingTracks, checkStationaryTracks } from './trackCases';

const CHECKS = [
  checkFenceCases,
  checkContainmentCases,
  checkPointCases,
  checkStationaryTracks,
  checkMovingTracks,
];

await runEntryPoint(async () => {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || extraArguments.length > 0)
    throw new StartupError('Usage: npm run conformance -- DIRECTORY');

  for (const runCheck of CHECKS) {
    const { lines, failures } = runCheck(directory);
    console.log(lines.join('\n'));
    for (const failure of failures) console.error(`FAIL ${failure}`);
    if (failures.length > 0) process.exitCode = 1;
  }
});
