/** Where the demo's branches stand. The stand-in for location starts at the first. */
export const PLACES = {
  'Market Street': { lat: 43.6572, lng: -70.2538 },
  Hillside: { lat: 43.6668, lng: -70.2911 },
  Riverside: { lat: 43.6385, lng: -70.2495 },
  'Cedar Square': { lat: 43.6771, lng: -70.2712 },
  'King Street': { lat: 45.2733, lng: -66.0633 },
};
