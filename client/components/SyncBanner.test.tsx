import { render, screen } from '@testing-library/react-native';

import { SyncBanner } from './SyncBanner';

test.each([
  [false, { pendingCount: 2 }, /You're offline. 2 changes are saved/],
  [true, { pendingCount: 1, failure: 'timeout' }, /Not synced yet. 1 change is saved/],
  [true, { pendingCount: 1, rejection: 'subscription_required' }, /will sync when you renew/],
  [true, { pendingCount: 1, rejection: 'future_date' }, /has not happened yet/],
  [true, { pendingCount: 0, hasLostChanges: true }, /could not be read/],
])('with isOnline %s, status %j is explained', (isOnline, status, expected) => {
  render(<SyncBanner isOnline={isOnline} status={status} />);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('an upload in progress shows no banner', () => {
  render(<SyncBanner isOnline status={{ pendingCount: 1 }} />);

  expect(screen.queryByRole('alert')).toBeNull();
});
