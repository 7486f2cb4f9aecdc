import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useNextPage } from './useNextPage';

const LAST_PAGE_INDEX = 2;

async function renderPagedList() {
  const queryClient = new QueryClient();
  const fetchPage = jest.fn(async ({ pageParam }) => pageParam);
  const { result } = renderHook(() => {
    const query = useInfiniteQuery(
      {
        queryKey: ['pages'],
        queryFn: fetchPage,
        initialPageParam: 0,
        getNextPageParam: (pageIndex) => (pageIndex < LAST_PAGE_INDEX ? pageIndex + 1 : null),
        gcTime: Infinity,
        retry: false,
      },
      queryClient,
    );
    const pages = query.data?.pages;
    return { ...useNextPage(query, pages?.length), pages, isError: query.isError };
  });
  const waitForState = (expectedState) =>
    waitFor(() => expect(result.current).toMatchObject(expectedState));
  const loadNextPage = () => act(() => result.current.loadNextPage());
  await waitForState({ pages: [0] });
  return { queryClient, fetchPage, waitForState, loadNextPage };
}

test('loads one page per request, and none after the last', async () => {
  const { fetchPage, waitForState, loadNextPage } = await renderPagedList();
  loadNextPage();
  loadNextPage();
  await waitForState({ pages: [0, 1], isLoadingNextPage: false });
  loadNextPage();
  await waitForState({ pages: [0, 1, 2] });
  loadNextPage();

  await waitForState({ isLoadingNextPage: false });
  expect(fetchPage).toHaveBeenCalledTimes(3);
});

test('repeats a request that a refetch cancels', async () => {
  const { queryClient, fetchPage, waitForState, loadNextPage } = await renderPagedList();
  fetchPage.mockReturnValueOnce(new Promise(() => undefined));
  loadNextPage();
  await act(() => queryClient.invalidateQueries());

  await waitForState({ pages: [0, 1], isLoadingNextPage: false });
  expect(fetchPage.mock.calls.map(([{ pageParam }]) => pageParam)).toEqual([0, 1, 0, 1]);
});

test('stops after a failure, until the next request', async () => {
  const { fetchPage, waitForState, loadNextPage } = await renderPagedList();
  fetchPage.mockRejectedValueOnce(new Error('Timeout'));
  loadNextPage();
  await waitForState({ pages: [0], isError: true, isLoadingNextPage: false });
  expect(fetchPage).toHaveBeenCalledTimes(2);

  loadNextPage();
  await waitForState({ pages: [0, 1], isLoadingNextPage: false });
  expect(fetchPage).toHaveBeenCalledTimes(3);
});
