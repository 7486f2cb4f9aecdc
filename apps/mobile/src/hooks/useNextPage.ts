import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

type NextPage = { isLoadingNextPage: boolean; loadNextPage: () => void };

/** A refetch cancels `fetchNextPage`, so the request is repeated until `itemCount` changes. */
export function useNextPage(
  { error, fetchNextPage, hasNextPage, isFetching, isFetchingNextPage }: UseInfiniteQueryResult,
  itemCount: number | undefined,
): NextPage {
  const [itemCountAtRequest, setItemCountAtRequest] = useState<number | null>(null);
  const isRequestOpen = itemCount === itemCountAtRequest && hasNextPage && !error;
  // Runs on every render, since a fetch can start and end without a render that shows `isFetching`.
  useEffect(() => {
    if (isRequestOpen && !isFetching) void fetchNextPage();
  });

  function loadNextPage(): void {
    setItemCountAtRequest(itemCount ?? null);
    if (error) void fetchNextPage();
  }
  return { isLoadingNextPage: isRequestOpen || isFetchingNextPage, loadNextPage };
}
