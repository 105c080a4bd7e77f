export const codesOf = problems => problems.map(({ code }) => code);

export const SEEDED = { seed: 20270106, numRuns: 200 };
