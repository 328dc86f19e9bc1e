import { createFunctions } from '../../functions/src/create';
import { devServerDeps } from './deps';

module.exports = createFunctions(devServerDeps());
