export { generate } from './generate';
export type { Pack } from './pack';
export { regenerate } from './regenerate';
