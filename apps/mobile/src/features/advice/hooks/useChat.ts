import {
  adviceEndpoints,
  type AiMessage,
  type AskRequest,
  type MessagePage,
} from '@roamwell/contracts/advice';
import {
  type InfiniteData,
  type QueryPersister,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { invalidateResource } from '@/src/services/queryClient';
import { offlinePersister } from '@/src/services/queryPersistence';

/** Even, so that a page never separates a question from its answer. */
const PAGE_SIZE = 10;

export type Exchange = { question: AiMessage; answer: AiMessage };
export type AskMutation = UseMutationResult<AiMessage, Error, AskRequest>;

function selectExchanges({ pages }: InfiniteData<MessagePage>): Exchange[] {
  const messages = pages.flatMap(({ items }) => items).reverse();
  return messages.flatMap((message, index) =>
    message.role === 'user' ? { question: message, answer: messages[index + 1] } : [],
  );
}

/** The dog's chat, oldest first. The next page holds earlier exchanges. */
export function useExchanges(dogId: string): UseInfiniteQueryResult<Exchange[]> {
  return useInfiniteQuery({
    queryKey: ['messages', dogId],
    queryFn: ({ pageParam }) =>
      callApi(adviceEndpoints.listMessages, {
        query: { dogId, cursor: pageParam ?? undefined, limit: PAGE_SIZE },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }: MessagePage) => nextCursor,
    // The persister wraps the fetch of all pages, but its type has no page parameter.
    persister: offlinePersister as QueryPersister<MessagePage, string[], string | null>,
    select: selectExchanges,
  });
}

export function useAskAssistant(): AskMutation {
  return useMutation({
    mutationFn: (body) => callApi(adviceEndpoints.askAssistant, { body }),
    onSuccess: () => invalidateResource('messages'),
  });
}
