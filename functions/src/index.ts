import { TOKENS_SECRET_NAME } from './config';
import { createFunctions } from './createFunctions';
import { connectDeployedGateway } from './gateway/connectDeployedGateway';

module.exports = createFunctions({
  environment: process.env,
  secretNames: [TOKENS_SECRET_NAME],
  connectGateway: connectDeployedGateway,
});
