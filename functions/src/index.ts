import { TOKENS_SECRET_NAME } from './config';
import { createFunctions } from './createFunctions';

module.exports = createFunctions({ environment: process.env, secretNames: [TOKENS_SECRET_NAME] });
