export { Navigation } from './Navigation';
export { useEarlyWarmUp, useWarmUp } from './warmUp';
