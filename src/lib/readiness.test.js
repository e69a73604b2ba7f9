import { calculateReadinessPercent, evaluateReadiness, getReadinessLink } from './readiness';

test.each([
  [3, 4, 75],
  [1, 8, 13],
  [29, 200, 15],
  [2, 3, 67],
  [0, 5, 0],
  [0, 0, null],
])('%i of %i items gives a percentage of %p', (metCount, itemCount, expectedPercent) => {
  expect(calculateReadinessPercent(metCount, itemCount)).toBe(expectedPercent);
});

test.each([
  ['2028-02-29', { met: true, reasonCode: null }],
  ['2028-03-01', { met: false, reasonCode: 'expired' }],
])('an item that is met until 2028-02-29 is evaluated on %s as %j', (today, expectedItem) => {
  const readinessItems = [{ met: true, metUntil: '2028-02-29', reasonCode: null }];

  expect(evaluateReadiness({ readinessItems }, today).items[0]).toMatchObject(expectedItem);
});

test('unmet items are listed first', () => {
  const readinessItems = [true, false, true].map((met, id) => ({ id, met, metUntil: null }));

  expect(evaluateReadiness({ readinessItems }, '2028-01-01').items.map(({ id }) => id)).toEqual([1, 0, 2]);
});

test.each([
  [
    { reasonCode: 'missing', documentType: 'coc' },
    { screen: 'AddDocument', params: { type: 'coc' } },
  ],
  [
    { reasonCode: 'expired', documentType: 'visa', documentId: 'a' },
    { screen: 'AddDocument', params: { type: 'visa', replacesId: 'a' } },
  ],
  [
    { reasonCode: 'rejected', documentType: 'visa', documentId: 'a' },
    { screen: 'Document', params: { documentId: 'a' } },
  ],
  [{ reasonCode: 'missing', documentType: null, documentId: null }, null],
  [{ met: true, documentType: 'coc', documentId: 'a' }, null],
])('the item %j links to %j', (item, expectedLink) => {
  expect(getReadinessLink(item)).toEqual(expectedLink);
});
