import type { TemplateId } from '@/domain/options';

import { splitDirections } from './directions';
import { withComplaints } from './facts';
import type { Fields } from './fields';
import type { Hint } from './lexicon';
import { audienceOf, isNote } from './notes';
import { withArticle } from './slots/thing';
import { readClause, type Clause } from './syntax/clause';
import { nounPhraseAt } from './syntax/nounPhrase';
import { splitParts, type Part } from './syntax/parts';
import { withClausesApart, withMissingCommas } from './syntax/runOns';
import { retagFor } from './tagging/headline';
import { withPremises } from './tagging/openings';
import { splitTwist } from './twist';
import {
    at,
    first,
    hasCue,
    hasWord,
    inGroup,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    trim,
    type Lex,
    type Phrase,
} from './words/token';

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

/** Diary style leaves out the speaker: "built a desk for my son". */
function withSpeaker(tokens: Phrase, lex: Lex): Phrase {
    const words = skip(tokens, (token) => token.tag === 'adv');
    const verb = first(words);
    // "Slept in a yurt" is told, and "made in a yurt" describes.
    if (isVerb(verb, 'past') && inGroup(verb, 'visits')) verb.isFinite = true;
    if (verb.low === 'did' && hasWord(words, '?')) return tokens;
    const isDiary =
        (isVerb(verb, 'past') &&
            verb.isFinite &&
            !(
                at(words, 1).tag === 'conj' &&
                (at(words, 2).tag === 'adj' || isTag(at(words, 3), 'edge', 'mark'))
            )) ||
        (verb.low === 'was' &&
            (isTag(at(words, 1), 'verb', 'adv') ||
                (at(words, 1).tag === 'adj' && isTag(at(words, 2), 'prep', 'to')))) ||
        (isWord(verb, "couldn't", 'could', "didn't") && isTag(at(words, 1), 'verb', 'adv')) ||
        (verb.low === 'used' && at(words, 1).tag === 'to');
    return isDiary ? [...lex('I'), ...tokens] : tokens;
}

/** "Vet here, …" and "I'm a vet, stop…" say who is speaking, which is not the subject. */
function withCredential(tokens: Phrase, lex: Lex): Phrase {
    const isOwned = first(tokens).low === 'i' && at(tokens, 1).tag === 'be';
    const job = nounPhraseAt(tokens, isOwned ? 2 : 0);
    if (job?.kind !== 'person' || job.head.isName || job.head.isPlural) return tokens;
    const mark = isOwned ? job.end : job.end + 1;
    const told = skip(tokens.slice(mark + 1), (token) => token.low === 'please');
    const isIntroduced = isOwned
        ? isWord(first(told), 'stop', "don't", 'never', 'always', 'you', 'your')
        : job.determiner.length === 0 && at(tokens, job.end).low === 'here' && told.length > 0;
    return isIntroduced && at(tokens, mark).tag === 'mark'
        ? [...lex(`as ${withArticle(say(job.core))},`), ...told]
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

/** In "Spreadsheets: how to sort a list" and "Big update: I moved", the heading only files the idea. */
function withoutHeading(parts: Part[]): Part[] {
    const [heading = [], told = []] = parts.map(({ tokens }) => tokens);
    const isHeaded =
        isWord(parts[1]?.opener ?? first([]), ':', '|', '-', '–') &&
        heading.length <= 3 &&
        !readClause(heading);
    const isWhole =
        (isWord(first(told), 'how', 'why') && !hasWord(told, 'it', 'them', 'they', 'one')) ||
        (hasCue(heading, 'change') && isVerb(first(told), 'ing')) ||
        (last(heading).low === 'update' && hasWord(told, 'i', 'my'));
    const isAside = hasCue(heading.slice(0, 1), 'aside') && heading.length <= 3;
    return (isAside || (isHeaded && isWhole)) && told.length > 2 ? parts.slice(1) : parts;
}

export function takeApart(tokens: Phrase, context: Context): Idea {
    const { template, lex } = context;
    const isReview =
        template === 'store-review' || context.hint === 'review' || hasCue(tokens, 'review');
    const tagged = retagFor(
        template,
        withCredential(isReview ? withPremises(withComplaints(tokens), lex) : tokens, lex),
    );
    const words =
        template === 'store-review' || template === 'product-seeding'
            ? withClausesApart(tagged)
            : tagged;
    const { told, ending } = splitDirections(withMissingCommas(withSpeaker(words, lex)));
    const { opening, twist } = splitTwist(told, lex, template);
    const [lead, ...others] = withoutHeading(splitParts(opening)).flatMap(splitSeries);
    const main = lead?.tokens ?? tokens;
    const audience = context.fields.audience ?? others.map(audienceOf).find(Boolean);
    const rest = others.filter(
        (part) => !isNote(part) && !(audienceOf(part) && first(part.tokens).low !== 'for'),
    );
    const notes = others.flatMap((part) => (rest.includes(part) ? [] : part.tokens));
    return {
        ...context,
        fields: { ...context.fields, audience },
        main,
        clause: readClause(main),
        isAsked: lead?.closer.low === '?',
        rest,
        opening: opening.filter((token) => !notes.includes(token)),
        twist: trim(twist),
        ending,
    };
}
