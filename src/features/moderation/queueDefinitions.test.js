import { findCurrentIndex, QUEUE_DEFINITIONS } from './queueDefinitions.js';

describe('findCurrentIndex', () => {
  test.each([
    ['follows the selected item when earlier items leave', ['b', 'c'], 0],
    ['follows the selected item when an urgent item arrives', ['x', 'a', 'b', 'c'], 2],
    ['moves to the successor of a decided item', ['a', 'c'], 1],
    ['returns to the skipped items after the last one', ['a'], 0],
  ])('%s', (_, ids, expectedIndex) => {
    const items = ids.map((id) => ({ id }));
    expect(findCurrentIndex(items, { id: 'b', index: 1 })).toBe(expectedIndex);
  });
});

describe('the decisions of a report case', () => {
  test.each([
    ['an active', { status: 'active' }, ['removed', 'suspended', 'actioned', 'dismissed']],
    ['a suspended', { status: 'suspended' }, ['removed', 'actioned', 'dismissed']],
    ['a removed', { status: 'removed' }, ['actioned', 'dismissed']],
    ['a deleted', null, ['removed', 'actioned', 'dismissed']],
  ])('suit %s member', (_, member, expectedDecisions) => {
    const item = { memberId: 'target', nickname: 'Ken', member, reports: [{ id: 'report' }] };
    const decisions = QUEUE_DEFINITIONS.reports.listDecisions(item);
    expect(decisions.map(({ input }) => input.decision)).toEqual(expectedDecisions);
  });
});
