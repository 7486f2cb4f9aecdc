import { type Fence, type FenceContent, fenceEndpoints } from '@roamwell/contracts/fences';

import { callApi } from '@/src/services/apiClient';
import { ApiError } from '@/src/services/apiError';

import type { UploadResult } from '../outbox/createOutbox';
import { computeChecksum, type FenceEdit } from '../outbox/fenceEdits';
import { cacheFence, fetchFences, requestFences } from './fenceCache';

/** A vertex is about 27 bytes of JSON, and the response repeats it. */
const TRANSFER_BYTES_PER_VERTEX = 54;

/** The server's copy after a request, and whether it holds the edit. */
type ServerState = { fence: Fence | undefined; isApplied: boolean };

function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

async function sendDeletion({ fenceId }: FenceEdit): Promise<ServerState> {
  try {
    await callApi(fenceEndpoints.deleteFence, { params: { id: fenceId } });
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
  }
  return { fence: undefined, isApplied: true };
}

async function sendContent(
  { fenceId: id, householdId }: FenceEdit,
  content: FenceContent,
  version: number | null,
): Promise<ServerState> {
  const options = { transferBytes: content.polygon.length * TRANSFER_BYTES_PER_VERTEX };
  try {
    const [fence] = await requestFences(async () => [
      await (version === null
        ? callApi(fenceEndpoints.createFence, { body: { ...content, id, householdId } }, options)
        : callApi(
            fenceEndpoints.updateFence,
            { params: { id }, body: { ...content, version } },
            options,
          )),
    ]);
    // A repeated create returns the stored fence, whatever its content.
    const isApplied = version !== null || computeChecksum(fence) === computeChecksum(content);
    return { fence, isApplied };
  } catch (error) {
    if (!hasStatus(error, 404) && !hasStatus(error, 409)) throw error;
    const fence = (await fetchFences(householdId)).find((storedFence) => storedFence.id === id);
    if (fence?.version === version) throw error;
    return { fence, isApplied: false };
  }
}

async function sendEdit(edit: FenceEdit): Promise<ServerState> {
  if (!edit.draft) return sendDeletion(edit);
  const { fence, isApplied } = await sendContent(edit, edit.draft.content, edit.baseVersion);
  return !isApplied && fence && edit.ancestorChecksums.includes(computeChecksum(fence))
    ? sendContent(edit, edit.draft.content, fence.version)
    : { fence, isApplied };
}

/** Idempotent: repeating an edit whose response was lost changes nothing on the server. */
export async function uploadEdit(edit: FenceEdit, signal: AbortSignal): Promise<UploadResult> {
  try {
    const { fence, isApplied } = await sendEdit(edit);
    if (!signal.aborted) cacheFence(edit.householdId, edit.fenceId, fence);
    const storedVersion = fence?.version ?? null;
    return isApplied ? { storedVersion } : { failure: { type: 'conflict', storedVersion } };
  } catch (error) {
    // A 401 refuses the token, not the edit, and a magic link may have replaced that token.
    if (!(error instanceof ApiError) || error.isTransient || error.status === 401) throw error;
    return { failure: { type: 'refused', message: error.message } };
  }
}
