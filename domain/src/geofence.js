import { getDistance } from 'geolib';

/** Whole metres between two `{lat, lng}` points. */
export const distanceM = (from, to) =>
  getDistance({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });

/** Why a tablet at `position` may not sell for a branch, as `{code, distanceM?}`; undefined if it may. */
export const geofenceProblem = (branch, position) => {
  if (branch.lat === null || branch.lng === null) {
    return { code: 'sales.branchNotPlaced' };
  }
  if (!position) {
    return { code: 'sales.noPosition' };
  }
  if (position.mocked) {
    return { code: 'sales.mockedPosition' };
  }
  const distance = distanceM(branch, position);
  return distance <= branch.radiusM
    ? undefined
    : { code: 'sales.outsideBranch', distanceM: distance };
};
