import { feedbackEndpoints, type FeedbackEvent } from '@roamwell/contracts/feedback';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';

/** The first page is short because it shares the screen with other sections. */
const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 20;

export function useFeedbackLog(dogId: string): UseInfiniteQueryResult<FeedbackEvent[]> {
  return useInfiniteQuery({
    queryKey: ['feedback', dogId],
    queryFn: ({ pageParam: cursor }) =>
      callApi(feedbackEndpoints.listFeedback, {
        params: { id: dogId },
        query: { cursor, limit: cursor ? PAGE_SIZE : FIRST_PAGE_SIZE },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    meta: { isPolled: true },
  });
}
