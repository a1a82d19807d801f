export { BEHAVIOUR_NAMES, testKey } from './behaviours';
export { startFakeProvider, type FakeProvider } from './server';
