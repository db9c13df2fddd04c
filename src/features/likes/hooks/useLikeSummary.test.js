import { MINUTE_MS } from '@hidamari/functions/domain/durations.js';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { callOperation } from '../../../api/operations.js';
import { createQueryClient } from '../../../storage/queryClient.js';
import { useLikeSummary } from './useLikeSummary.js';

jest.mock('../../../api/operations.js');
jest.mock('../../../context/ServicesContext.js');
jest.mock('../../../context/StartupContext.js', () => ({
  useStartup: () => ({ isStartupComplete: true }),
}));

afterEach(() => jest.useRealTimers());

test('refetches the remaining likes once, just after midnight in Japan', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T23:59:00+09:00') });
  callOperation
    .mockResolvedValueOnce({ remainingLikeCount: 0 })
    .mockResolvedValue({ remainingLikeCount: 30 });
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const { result } = renderHook(useLikeSummary, { wrapper });
  await waitFor(() => expect(result.current).toEqual({ remainingLikeCount: 0 }));

  await act(() => jest.advanceTimersByTimeAsync(10 * MINUTE_MS));

  expect(result.current).toEqual({ remainingLikeCount: 30 });
  expect(callOperation).toHaveBeenCalledTimes(2);
});
