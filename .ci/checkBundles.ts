/** Fails when a production bundle in the given export directory holds a module from dev/. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const [exportDirectory = 'dist'] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = join(exportDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list /src/App.tsx.`);

  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
