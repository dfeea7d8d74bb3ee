import type { LocationService } from '@/services/device/location';

/** Permission is denied until a test sets another result. */
export function createFakeLocationService(): jest.Mocked<LocationService> {
  return { getCoarsePosition: jest.fn().mockResolvedValue({ status: 'denied' }) };
}
