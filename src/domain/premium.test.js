import { getPurchaseState } from './premium';

test.each([
  [[], false, 'none'],
  [['unknownProduct'], false, 'none'],
  [['yearly'], true, 'yearly'],
  [['yearly', 'lifetime'], true, 'lifetime'],
  [['lifetime', 'yearly'], true, 'lifetime'],
])('owning %j gives premium %p from source %s', (productIds, premium, premiumSource) => {
  expect(getPurchaseState(productIds)).toEqual({ premium, premiumSource });
});
