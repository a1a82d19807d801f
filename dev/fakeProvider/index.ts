export { BEHAVIOUR_NAMES, testKey, type Behaviour, type BehaviourName } from './behaviours';
export { startFakeProvider, type FakeProvider } from './server';
