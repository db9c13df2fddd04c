import { QueryClient } from '@tanstack/react-query';
import { findCachedMember } from '../../storage/memberCache.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { closeCachedChat, syncCachedChat } from './chatCache.js';

const SUMMARY = { id: 'a_b', partnerId: 'b', state: 'active', unreadCount: 2, isMuted: false };

function createCache() {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKeys.chatList('conversations'), [SUMMARY]);
  queryClient.setQueryData(queryKeys.chatList('unread'), [SUMMARY]);
  queryClient.setQueryData(queryKeys.chatPartner('b'), { id: 'b', photo: { key: 'photo' } });
  queryClient.setQueryData(queryKeys.memberProfile('b'), { id: 'b', childrenAges: [4] });
  queryClient.setQueryData(queryKeys.search({}), {
    pages: [{ items: [{ id: 'b', likeState: 'matched' }] }],
    pageParams: [null],
  });
  const readList = (listName) => queryClient.getQueryData(queryKeys.chatList(listName));
  return { queryClient, readList };
}

test('closeCachedChat moves the chat to the closed list, once, without its unread count', () => {
  const { queryClient, readList } = createCache();
  closeCachedChat(queryClient, 'b');
  closeCachedChat(queryClient, 'b');
  expect(['conversations', 'unread', 'closed'].map(readList)).toEqual([
    [],
    [],
    [{ ...SUMMARY, state: 'closed', unreadCount: 0 }],
  ]);
});

test("closeCachedChat drops the partner's photo", () => {
  const { queryClient } = createCache();
  closeCachedChat(queryClient, 'b');
  expect(queryClient.getQueryData(queryKeys.chatPartner('b'))).toBeNull();
});

test('closeCachedChat adds no chat for a member who is not a match', () => {
  const { queryClient, readList } = createCache();
  closeCachedChat(queryClient, 'c');
  expect(['conversations', 'closed'].map(readList)).toEqual([[SUMMARY], undefined]);
});

test('syncCachedChat updates the unread count and mute of a listed chat', () => {
  const { queryClient, readList } = createCache();
  const summary = { ...SUMMARY, unreadCount: 0, isMuted: true };
  syncCachedChat(queryClient, 'b', summary);
  expect(readList('conversations')).toEqual([summary]);
});

test('syncCachedChat removes a deleted chat', () => {
  const { queryClient, readList } = createCache();
  syncCachedChat(queryClient, 'b', null);
  expect(readList('conversations')).toEqual([]);
});

test('syncCachedChat drops the profile and closes the card once the partner ends the match', () => {
  const { queryClient } = createCache();
  syncCachedChat(queryClient, 'b', { ...SUMMARY, state: 'closed' });
  expect(queryClient.getQueryData(queryKeys.memberProfile('b'))).toBeUndefined();
  expect(findCachedMember(queryClient, 'b').likeState).toBe('closed');
});

test('syncCachedChat drops the card of a partner who deleted their account', () => {
  const { queryClient } = createCache();
  syncCachedChat(queryClient, 'b', null);
  expect(findCachedMember(queryClient, 'b')).toBeUndefined();
});
