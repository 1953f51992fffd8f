import { copyFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { buildFunctions } from './buildFunctions';
import { ENVIRONMENT_FILE_PATH, readEnvironmentFile, runScript } from './scriptSupport';
import { TOKENS_SECRET_NAME, validateSettings } from './src/config';
import { OperatorError } from './src/OperatorError';

const OUTPUT_DIRECTORY = join(__dirname, 'dist');

async function validateEnvironmentFile() {
  const environment = await readEnvironmentFile();
  if (TOKENS_SECRET_NAME in environment)
    throw new OperatorError(
      `${TOKENS_SECRET_NAME} belongs in Secret Manager; remove it from ${ENVIRONMENT_FILE_PATH}`,
    );
  validateSettings(environment);
}

runScript(async () => {
  const { deploy: isDeployment } = parseArgs({ options: { deploy: { type: 'boolean' } } }).values;
  if (isDeployment) await validateEnvironmentFile();
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await buildFunctions({ entryPoint: join(__dirname, 'src/index.ts'), outputDirectory: OUTPUT_DIRECTORY });
  if (isDeployment) await copyFile(ENVIRONMENT_FILE_PATH, join(OUTPUT_DIRECTORY, '.env'));
  console.log(`Built ${OUTPUT_DIRECTORY}`);
});
