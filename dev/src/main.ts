import {parseArgs} from 'node:util';
import closeWithGrace from 'close-with-grace';
import {DatabaseConnectionError} from './devDatabase';
import {startDevEnvironment} from './devEnvironment';

try {
  const {values} = parseArgs({
    options: {reset: {type: 'boolean', default: false}},
  });
  console.log(
    'Starting Samewhere. The first start also imports the cities and seeds the demo.',
  );
  const {previewUrl, close} = await startDevEnvironment({
    shouldReset: values.reset,
  });
  closeWithGrace(async ({err: error}) => {
    if (error) {
      console.error(error);
    }
    await close();
  });
  console.log(`\nSamewhere is running at ${previewUrl}\n`);
} catch (error) {
  console.error(
    error instanceof DatabaseConnectionError ? error.message : error,
  );
  process.exit(1);
}
