import closeWithGrace from 'close-with-grace';
import {DatabaseConnectionError} from './devDatabase';
import {startDevEnvironment} from './devEnvironment';

try {
  const {previewUrl, close} = await startDevEnvironment();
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
