import type { TemplateId } from '@/domain/options';

import type { Fields } from './fields';
import type { Hint } from './lexicon';
import { withArticle } from './slots/thing';
import { readClause, type Clause } from './syntax/clause';
import { nounPhraseAt } from './syntax/nounPhrase';
import { splitParts, type Part } from './syntax/parts';
import { withClausesApart, withMissingCommas } from './syntax/runOns';
import { retagFor } from './tagging/headline';
import { splitTwist } from './twist';
import {
    at,
    findCue,
    first,
    hasCue,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    trim,
    until,
    type Phrase,
} from './words/token';

/** Reads a few words of the reader's own, to put among the user's. */
export type Lex = (text: string) => Phrase;

/** What is known of an idea besides its words. */
interface Context {
    hint: Hint;
    template: TemplateId | null;
    fields: Fields;
    lex: Lex;
}

/** An idea taken apart, ready for the rules that each recognise one form. */
export interface Idea extends Context {
    /** The first thought, which decides the form. */
    main: Phrase;
    clause: Clause | null;
    isAsked: boolean;
    rest: Part[];
    /** All that may be told before the twist. */
    opening: Phrase;
    twist: Phrase;
    ending: Phrase;
}

/** "…and maybe end with me asleep" is for the camera, not the script. */
function splitEnding(tokens: Phrase): { told: Phrase; ending: Phrase } {
    const cue = findCue(tokens, 'ending');
    if (!cue || !isTag(at(tokens, cue.start - 1), 'mark', 'conj', 'adv'))
        return { told: tokens, ending: [] };
    let end = cue.start;
    while (
        isTag(at(tokens, end - 1), 'conj') ||
        isWord(at(tokens, end - 1), 'maybe', 'please', 'just')
    )
        end--;
    const ending = until(tokens.slice(cue.end), (token) => token.low === '.');
    return {
        told: [...tokens.slice(0, end), ...tokens.slice(cue.end + ending.length)],
        ending: trim(ending),
    };
}

/** "Keep it light" asks for what the style option already decides. */
function isToneNote(phrase: Phrase): boolean {
    if (hasCue(phrase.slice(0, 3), 'aside')) return true;
    if (first(phrase).low === 'not' && hasWord(phrase, 'vibe', 'vibes')) return true;
    const cue = findCue(phrase, 'direction');
    return cue !== null && cue.start <= 1 && !hasTag(phrase.slice(cue.end), 'noun', 'num', 'price');
}

/** What a published title adds about itself: "AMA", "part 2", "winter edition". */
function isClutter(phrase: Phrase): boolean {
    const words = phrase.filter((token) => token.tag !== 'num');
    return (
        words.length <= 3 &&
        !hasCue(words, 'terms') &&
        (isCue(last(words), 'clutter') || /^r\/\w/.test(first(words).low))
    );
}

/** Diary style leaves out the speaker: "built a desk for my son". */
function withSpeaker(tokens: Phrase, lex: Lex): Phrase {
    const words = skip(tokens, (token) => token.tag === 'adv');
    const verb = first(words);
    // "Slept in a yurt" is told, and "made in a yurt" describes.
    if (isVerb(verb, 'past') && inGroup(verb, 'visits')) verb.isFinite = true;
    const isDiary =
        (isVerb(verb, 'past') &&
            verb.isFinite &&
            !(at(words, 1).tag === 'conj' && at(words, 2).tag === 'adj')) ||
        (verb.low === 'was' &&
            (isTag(at(words, 1), 'verb', 'adv') ||
                (at(words, 1).tag === 'adj' && isTag(at(words, 2), 'prep', 'to')))) ||
        (isWord(verb, "couldn't", 'could') && isTag(at(words, 1), 'verb', 'adv')) ||
        (verb.low === 'used' && at(words, 1).tag === 'to');
    return isDiary ? [...lex('I'), ...tokens] : tokens;
}

/** "Vet here, …" says who is speaking, and is not the subject. */
function withCredential(tokens: Phrase, lex: Lex): Phrase {
    const job = nounPhraseAt(tokens);
    const isIntroduced =
        job?.kind === 'person' &&
        job.determiner.length === 0 &&
        !job.head.isName &&
        !job.head.isPlural &&
        at(tokens, job.end).low === 'here' &&
        at(tokens, job.end + 1).tag === 'mark' &&
        tokens.length > job.end + 2;
    return isIntroduced
        ? [...lex(`as ${withArticle(say(job.core))},`), ...tokens.slice(job.end + 2)]
        : tokens;
}

/** In "day 12 of tiling my hall", the count is a fact about the thought that follows it. */
function splitSeries(part: Part, index: number): Part[] {
    const { tokens } = part;
    const isNumbered =
        isWord(first(tokens), 'day', 'week', 'part', 'episode') && at(tokens, 1).tag === 'num';
    if (index > 0 || !isNumbered || at(tokens, 2).low !== 'of' || tokens.length < 4) return [part];
    return [
        { ...part, tokens: tokens.slice(3) },
        { ...part, tokens: tokens.slice(0, 2) },
    ];
}

export function takeApart(tokens: Phrase, context: Context): Idea {
    const { template, lex } = context;
    const tagged = retagFor(template, withCredential(tokens, lex));
    const words =
        template === 'store-review' || template === 'product-seeding'
            ? withClausesApart(tagged)
            : tagged;
    const { told, ending } = splitEnding(withMissingCommas(withSpeaker(words, lex)));
    const { opening, twist } = splitTwist(told, lex, template);
    const [lead, ...others] = splitParts(opening).flatMap(splitSeries);
    const main = lead?.tokens ?? tokens;
    const rest = others.filter((part) => !isToneNote(part.tokens) && !isClutter(part.tokens));
    return {
        ...context,
        main,
        clause: readClause(main),
        isAsked: lead?.closer.low === '?',
        rest,
        opening,
        twist: trim(twist),
        ending,
    };
}
