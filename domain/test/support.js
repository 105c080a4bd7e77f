export const codesOf = problems => problems.map(({ code }) => code);

export const SEEDED = { seed: 20270106, numRuns: 200 };

// Of latitude, on the sphere that geolib measures.
export const METERS_PER_DEGREE = 111319.49;

export const fixAt = (metersNorth, seconds, accuracy = 10) => ({
  lat: 53 + metersNorth / METERS_PER_DEGREE,
  lng: -1.5,
  t: seconds * 1000,
  accuracy,
});
