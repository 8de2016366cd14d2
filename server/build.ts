import {build} from 'esbuild';
import manifest from './package.json';

// The contract is TypeScript source, so it is bundled. Published packages load from node_modules.
const externalPackages = Object.keys(manifest.dependencies).filter(
  name => !name.startsWith('@samewhere/'),
);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: externalPackages,
});
