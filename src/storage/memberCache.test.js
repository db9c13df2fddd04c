import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { removeCachedMember, updateCachedMember } from './memberCache.js';
import { queryKeys } from './queryKeys.js';

const createCard = (id) => ({ id, likeState: 'none' });

/** A search list whose requests stay pending until `resolvePage(memberIds)`. */
function createSearchList() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  let resolveRequest;
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: queryKeys.search({}),
    queryFn: () => new Promise((resolve) => (resolveRequest = resolve)),
    initialPageParam: null,
    getNextPageParam: () => 'cursor',
  });
  return {
    queryClient,
    observer,
    resolvePage: (memberIds) => resolveRequest({ items: memberIds.map(createCard) }),
    listCards: () =>
      queryClient.getQueryData(queryKeys.search({})).pages.flatMap(({ items }) => items),
  };
}

test('keeps a like that was sent while the next page was loading', async () => {
  const { queryClient, observer, resolvePage, listCards } = createSearchList();
  const firstFetch = observer.refetch();
  resolvePage(['a']);
  await firstFetch;

  const nextFetch = observer.fetchNextPage();
  updateCachedMember(queryClient, 'a', { likeState: 'sent' });
  resolvePage(['b']);
  await nextFetch;

  expect(listCards()).toEqual([{ id: 'a', likeState: 'sent' }, createCard('b')]);
});

test('finishes loading a list, without a member who was removed meanwhile', async () => {
  const { queryClient, observer, resolvePage, listCards } = createSearchList();
  const firstFetch = observer.refetch();

  removeCachedMember(queryClient, 'a');
  resolvePage(['a', 'b']);
  await firstFetch;

  expect(listCards()).toEqual([createCard('b')]);
});

test('keeps a like that was sent while the profile was loading', async () => {
  const { queryClient } = createSearchList();
  const queryKey = queryKeys.memberProfile('a');
  const profileFetch = queryClient.fetchQuery({ queryKey, queryFn: async () => createCard('a') });

  updateCachedMember(queryClient, 'a', { likeState: 'sent' });
  await profileFetch;

  expect(queryClient.getQueryData(queryKey).likeState).toBe('sent');
});
