/** Returns to the chat screen if the stack has one: a second would keep its own copy of the draft. */
export function navigateToChat(navigation, matchId) {
  navigation.navigate('Chat', { matchId }, { pop: true });
}
