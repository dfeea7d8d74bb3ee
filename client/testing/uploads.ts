import { waitFor } from '@testing-library/react-native';

import type { createFakeServer } from './fakeServer';

/** Waits until the changes uploaded to `path` are exactly `expected`, each with a timestamp. */
export function expectUploads(
  server: ReturnType<typeof createFakeServer>,
  path: string,
  expected: object[],
) {
  return waitFor(() => {
    const actual = server.listRequests(`PUT ${path}`).flatMap(({ body }) => body.changes);
    expect(actual).toEqual(
      expected.map((change) => ({ ...change, updatedAt: expect.any(String) })),
    );
  });
}
