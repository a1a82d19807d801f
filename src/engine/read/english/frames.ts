import type { Trait } from '../../brief';
import type { Idea } from './idea';
import { isCommand, withoutLeadIn } from './syntax/clause';
import { first, isCue, isNegative, isWord, say, type Phrase } from './words/token';

/** The stock headings of a talk, each with the kind of talk that it promises. The first that fits wins. */
const HEADINGS: [RegExp, Trait][] = [
    [
        /^happy \b.*\b(?:birthday|anniversary|retirement|day)\b|^(?:a )?tribute to|^congrat/,
        'frame:tribute',
    ],
    [
        /\b(?:advice|letter|note|tell|say)\b.*\bmy(?:self| [\w -]*self)\b|\byounger me\b/,
        'frame:younger',
    ],
    [
        /^(?:replying|responding|reply|response) to\b|^to (?:the|everyone|people)\b.* who/,
        'frame:reply',
    ],
    [/^what (?:i|we) (?:\w+ )?miss\b/, 'frame:miss'],
    [/\b(?:wants? you to know|wish(?:es)? (?:you|people|everyone) knew)$/, 'frame:insider'],
    [/^how (?:big|deep|far|fast|old|hot|heavy|tall|many) /, 'frame:measure'],
    [/\b(?:collection|shelf|bookshelf) tour$|^my [\w ]+ collection$/, 'frame:tour'],
    [/\bsays about you\b/, 'frame:personality'],
    [
        /^how\b.*\b(?:gets? you|makes? you (?:buy|spend)|tricks? (?:you|us)|keeps? you)\b/,
        'frame:tricks',
    ],
    [
        /^how (?:i|we) (?:finally )?(?:\w+ed|got|beat|quit|lost|made|paid|went|\w*came|found|left|built)\b|^what (?:changed|happened) (?:when|after) (?:i|we)\b/,
        'frame:overcame',
    ],
    [
        /\b(?:nobody|they don't|they never) (?:ever )?(?:tells?|told|warn|mention|says|talks)|\b(?:truth about|reality of|(?:really|actually) like)\b/,
        'frame:untold',
    ],
    [
        /\b(?:was|felt) like$|\bmeans? to me$|^my (?:\w+ )?(?:years?|months?|experience|journey) (?:of|with|without|as)\b/,
        'frame:lived',
    ],
    [/^what (?:\w+ )?happens?\b/, 'frame:consequence'],
    [
        /^how (?:to|do you|can you) (?:tell|know) (?:if|when|whether)\b|^how to spot\b/,
        'frame:signs',
    ],
    [
        /^why\b.*\b(?:costs?|charge|(?:so|more) expensive)\b|\breally costs\b|\b(?:real|true) cost of\b/,
        'frame:cost',
    ],
    [
        /\b(?:history|origins?) of\b|\bstory behind\b|\b(?:invented|came from|comes from)$|\bof 1\d{3}$/,
        'frame:history',
    ],
    [/\b(?:biggest|worst|one|common|expensive) (?:\w+ )?mistake\b/, 'frame:mistake'],
    [/^in (?:defen[cs]e|praise) of\b|\bcase for\b/, 'frame:defence'],
    [
        /^(?:is|are)\b.*\bworth\b|^(?:do (?:you|i|we) (?:\w+ )?need|should (?:you|i))\b|\bgood or bad\b|, (?:is it worth|do you (?:\w+ )?need (?:it|one))/,
        'frame:worth',
    ],
    [
        /^(?:should|is it (?:rude|ok|okay|wrong|weird|selfish|fair|bad))\b|^(?:is|are)\b.*\btoo\b/,
        'frame:debate',
    ],
    [/^why (?!(?:i|we|my|our|you)\b)/, 'frame:cause'],
    [
        /^how (?!(?:to|much|many|long|often|i|we|do (?:i|you|adults|people))\b)(?!.*\b(?:is|are|was)\b)|\bexplained\b|\bin (?:plain|simple) (?:english|terms|words)\b|^explain\b|^what\b.*\b(?:does|means?)$|^what (?:is|are) (?!the\b|your\b)/,
        'frame:works',
    ],
    [/^(?:being|growing up) (?!.*\b(?:is|isn't|doesn't)\b)/, 'frame:identity'],
    [/^how (?:to|i|we|do (?:i|you|adults|people))\b|^what to (?:do|say)\b/, 'frame:method'],
];

/** "Take the stairs" urges. "Don't take the stairs" warns, and has a storyline of its own. */
function urges(main: Phrase): boolean {
    return (
        isCommand(main) &&
        first(main).low !== 'thank' &&
        !withoutLeadIn(main)
            .slice(0, 3)
            .some((token) => isNegative(token) || isCue(token, 'shunned'))
    );
}

/** "Snails have teeth" is there to be explained, where "snails are lovely" would be argued. */
function statesFact({ clause, template }: Idea): boolean {
    if (template !== null || !clause) return false;
    const { actor } = clause;
    if (!actor?.head.isPlural || actor.determiner.length > 0) return false;
    const isOfSpecies = actor.kind === 'pet' || actor.kind === 'unknown';
    return isOfSpecies && isWord(clause.finite, 'have', 'can', "can't", 'cannot');
}

export function frameTraits(idea: Idea): Trait[] {
    const { main, opening, template } = idea;
    if (template !== null && template !== 'talking-head') return [];
    const headings = [main, opening].map((words) => say(words).toLowerCase());
    const frame = HEADINGS.find(([pattern]) => headings.some((text) => pattern.test(text)))?.[1];
    if (frame) return [frame, 'framed'];
    if (statesFact(idea)) return ['frame:fact', 'framed'];
    return urges(main) ? ['frame:urge', 'framed'] : [];
}
