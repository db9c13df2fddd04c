export function useReceivedLikeCount() {
  return 0;
}
