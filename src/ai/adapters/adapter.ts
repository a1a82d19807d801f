import type { HttpRequest } from '../http';
import type { Prompt } from '../prompt';

/** Room for a 90 s script in a language that takes many tokens, plus some reasoning. */
export const MAX_OUTPUT_TOKENS = 8192;

export interface Endpoint {
    address: string;
    model: string;
    key: string;
}

/** One wire format. */
export interface Adapter {
    /** A `basic` request leaves out the fields that only some models take. */
    request(endpoint: Endpoint, prompt: Prompt, basic: boolean): HttpRequest;
    /** The model's text in a successful reply. Throws when it refused or did not finish. */
    text(body: unknown): string;
}
