import { validateFence } from '@roamwell/domain/fences';

import { type PackedFence, unpackFence } from './messages';

// The IPC channel is the only handle of this process, which therefore exits with the server.
process.on('message', (packedFences: PackedFence[]) => {
  const [fence, ...otherFences] = packedFences.map(unpackFence);
  process.send!(validateFence(fence, otherFences));
});
