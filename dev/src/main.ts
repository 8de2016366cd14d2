import {parseArgs} from 'node:util';
import closeWithGrace from 'close-with-grace';
import {DatabaseConnectionError} from './devDatabase';
import {startDevEnvironment} from './devEnvironment';

try {
  const {values} = parseArgs({
    options: {reset: {type: 'boolean', default: false}},
  });
  console.log('Starting Samewhere. The first start also imports the cities.');
  const {previewUrl, startDemo, stopEnvironment} = await startDevEnvironment({
    shouldReset: values.reset,
  });
  console.log(`\nSamewhere is running at ${previewUrl}\n`);
  // Ctrl-C ends the process at once during the seed, which resumes at the next start.
  await startDemo();
  closeWithGrace(async ({err: error}) => {
    if (error) {
      console.error(error);
    }
    await stopEnvironment();
  });
  console.log('The demo city is ready.');
} catch (error) {
  console.error(
    error instanceof DatabaseConnectionError ? error.message : error,
  );
  process.exit(1);
}
