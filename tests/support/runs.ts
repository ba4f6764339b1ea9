/** How often a slow property test runs: `quick` in `npm test`, `all` in `npm run test:all`, or as `RUNS` says. */
export const runs = ({ quick, all }: { quick: number; all: number }): number =>
  Number(process.env.RUNS ?? (process.env.TEST_ALL ? all : quick));
