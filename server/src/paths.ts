import path from 'node:path';

// `src/` and the bundles in `dist/` are both one level below the package root.
export const MIGRATIONS_DIRECTORY = path.join(
  import.meta.dirname,
  '../migrations',
);
