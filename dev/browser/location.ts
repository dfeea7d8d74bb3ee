import type { LocationService } from '@/services/device/location';

const TIMEOUT_MS = 15_000;

export const browserLocationService: LocationService = {
  getCoarsePosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'granted', lat: coords.latitude, lng: coords.longitude }),
        (error) =>
          error.code === error.PERMISSION_DENIED
            ? resolve({ status: 'denied' })
            : reject(new Error(`getCurrentPosition failed: ${error.message}`)),
        { timeout: TIMEOUT_MS },
      );
    }),
};
