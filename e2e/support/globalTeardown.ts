// Unlike a function that the setup returns, this also runs after a failed or interrupted setup.
export { stopServers as default } from './servers';
