import type { Centre } from '@/services/api/generated';

const EARTH_RADIUS_KM = 6371;

type Position = Pick<Centre, 'lat' | 'lng'>;

export function formatAddress({ address, city }: Centre): string {
  return `${address}, ${city}`;
}

/** Nearest first when `position` is known, otherwise in the given order. */
export function sortCentres(
  centres: Centre[],
  position: Position | undefined,
): { centre: Centre; distanceKm?: number }[] {
  if (!position) return centres.map((centre) => ({ centre }));
  return centres
    .map((centre) => ({ centre, distanceKm: calculateDistanceKm(position, centre) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** The great-circle distance, by the haversine formula. */
function calculateDistanceKm(from: Position, to: Position): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
