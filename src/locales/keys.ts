import type en from './en.json';

/** A set of plural forms is one key. */
type Paths<Tree> = {
    [Name in keyof Tree & string]: Tree[Name] extends string | { other: string }
        ? Name
        : `${Name}.${Paths<Tree[Name]>}`;
}[keyof Tree & string];

export type TranslationKey = Paths<typeof en>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

/** Everything that can go wrong has a code, and its message is `errors.<code>`. */
export type Problem = keyof typeof en.errors;
