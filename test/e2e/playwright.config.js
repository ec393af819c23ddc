import { baseConfig } from '../browser/baseConfig.js';

export default baseConfig;
