export type AiErrorCode =
    | 'no-key'
    | 'key-rejected'
    | 'busy'
    | 'offline'
    | 'no-credit'
    | 'unknown-model'
    | 'refused'
    | 'region'
    | 'timeout'
    | 'invalid-reply'
    | 'bad-address'
    | 'provider-failed'
    | 'cancelled';

/** Carries neither the provider's words nor a cause, since either can hold the key. */
export class AiError extends Error {
    /** The message to show is the translation of `errors.${code}`. */
    readonly code: AiErrorCode;

    constructor(code: AiErrorCode) {
        super(code);
        this.name = 'AiError';
        this.code = code;
    }
}

export class InvalidReply extends AiError {
    /** What the model is told when it tries again. In our words, never its own. */
    readonly mistake: string;

    constructor(mistake = 'It was not one complete JSON object that matches the schema.') {
        super('invalid-reply');
        this.mistake = mistake;
    }
}
