import { articleFor } from '../slots/thing';

/**
 * A note with one natural reading, and the sentence that it stands for. `$&` and `$1` are the
 * note's own words, and `{a}` is the article that the next word takes.
 */
export type Rewrite = [note: RegExp, sentence: string];

const SHORT_UNITS: Record<string, string> = { min: 'minute', sec: 'second', hr: 'hour' };
/** Before any other word, "10 min" describes it: "a 10 min walk". */
const AFTER_DURATION = /^(?:$|[,.]| (?:in|on|at|from|to|each|a|per|or|and|then|until|till|away)\b)/;

export function rewrite(rules: Rewrite[], text: string): string | undefined {
    const rule = rules.find(([note]) => note.test(text));
    return (
        rule &&
        text
            .replace(...rule)
            .replace(/\{a\} (.+)/, (_, rest: string) => `${articleFor(rest)} ${rest}`)
    );
}

/** Nobody says "mins" aloud. */
export function withUnitsInFull(text: string): string {
    return text.replace(
        /\b(\d+) ?(min|sec|hr)(s?)\b/g,
        (found: string, count: string, unit: string, plural: string, start: number) => {
            const isCounted =
                plural !== '' || AFTER_DURATION.test(text.slice(start + found.length));
            return `${count} ${SHORT_UNITS[unit]}${isCounted && count !== '1' ? 's' : ''}`;
        },
    );
}
