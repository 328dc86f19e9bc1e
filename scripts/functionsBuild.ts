import { build, type BuildOptions } from 'esbuild';

/** One file holds everything but Firebase's own two packages, so the folder deploys alone. */
export function functionsBuild(entry: string, folder: string) {
  return {
    entryPoints: [entry],
    outfile: `${folder}/lib/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    metafile: true,
  } satisfies BuildOptions;
}

export const buildReleaseFunctions = () =>
  build(functionsBuild('functions/src/index.ts', 'functions'));

if (require.main === module) {
  buildReleaseFunctions();
}
