// Expo transpiles only the config file itself; tsx lets it import another TypeScript file.
import 'tsx/cjs';

export { default } from '../app.config';
