import { act, renderHook } from '@testing-library/react-native';
import { AUTH_TIMEOUT_MS } from '../api/auth.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useMemberDocument } from './useMemberDocument.js';

jest.mock('../hooks/useLiveQuery.js');
jest.mock('./ServicesContext.js');

const refetch = jest.fn();

function renderUntilTimeout() {
  useLiveQuery.mockReturnValue({ data: undefined, refetch });
  const hook = renderHook(() => useMemberDocument('member-id'));
  act(() => jest.advanceTimersByTime(AUTH_TIMEOUT_MS));
  return hook;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the member as unreachable when no snapshot arrives before the timeout', () => {
  expect(renderUntilTimeout().result.current.isUnreachable).toBe(true);
});

test('restarts the listener and the timeout on reload', () => {
  const { result } = renderUntilTimeout();

  act(() => result.current.reloadMember());
  expect(refetch).toHaveBeenCalledTimes(1);
  expect(result.current.isUnreachable).toBe(false);

  act(() => jest.advanceTimersByTime(AUTH_TIMEOUT_MS));
  expect(result.current.isUnreachable).toBe(true);
});

test('recovers when a snapshot arrives after the timeout', () => {
  const { result, rerender } = renderUntilTimeout();

  useLiveQuery.mockReturnValue({ data: { id: 'member-id' }, refetch });
  rerender();

  expect(result.current).toMatchObject({ member: { id: 'member-id' }, isUnreachable: false });
});
