import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { fetchPage } from '../../../api/operations.js';
import { createQueryClient } from '../../../storage/queryClient.js';
import { useQueue } from './useQueue.js';

jest.mock('../../../api/operations.js');
jest.mock('../../../context/ServicesContext.js');

const ID_IMAGE_URL_LIFETIME_MS = 5 * 60_000;

function createPage(ids, nextCursor = null, documentUrl = 'first-url') {
  return { items: ids.map((id) => ({ id, member: { id }, documentUrl })), nextCursor };
}

async function renderQueue() {
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const { result } = renderHook(() => useQueue('idSubmissions'), { wrapper });
  await waitFor(() => expect(result.current.item).toBeDefined());
  return result;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  fetchPage.mockReset();
});
afterEach(() => jest.useRealTimers());

test('loads the next page once the current item is near the end', async () => {
  fetchPage
    .mockResolvedValueOnce(createPage(['a', 'b', 'c', 'd'], 'cursor'))
    .mockResolvedValueOnce(createPage(['e']));
  const result = await renderQueue();
  expect(fetchPage).toHaveBeenCalledTimes(1);

  act(() => result.current.markResolved(['a']));

  await waitFor(() => expect(result.current.items).toHaveLength(4));
  expect(result.current.item.id).toBe('b');
});

test('renews ID image URLs before they expire, even if a page was added meanwhile', async () => {
  fetchPage
    .mockResolvedValueOnce(createPage(['a', 'b', 'c', 'd'], 'cursor'))
    .mockResolvedValueOnce(createPage(['e']))
    .mockResolvedValue(createPage(['a'], null, 'renewed-url'));
  const result = await renderQueue();

  await advanceTime(ID_IMAGE_URL_LIFETIME_MS / 2);
  await act(() => result.current.query.fetchNextPage());
  await advanceTime(ID_IMAGE_URL_LIFETIME_MS / 2 - 1000);

  expect(result.current.item.documentUrl).toBe('renewed-url');
});

test('does not bring back a decided item that a late response contains', async () => {
  fetchPage.mockResolvedValue(createPage(['a', 'b']));
  const result = await renderQueue();

  act(() => result.current.markResolved(['a']));
  await advanceTime(ID_IMAGE_URL_LIFETIME_MS);

  expect(result.current.items.map(({ id }) => id)).toEqual(['b']);
});
