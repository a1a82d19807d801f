import { isFood } from '../syntax/nounKind';
import { nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasTag,
    isTag,
    isVerb,
    isWord,
    makeToken,
    say,
    type Lex,
    type Phrase,
} from '../words/token';

/** In an offer, "rowing for beginners" and "rabbit minding at home" name it, and nobody does them. */
export function withOpeningActivity(tokens: Phrase): Phrase {
    const [opener, second] = [first(tokens), at(tokens, 1)];
    const isOffered =
        isVerb(opener, 'ing') &&
        ['skill', 'service'].includes(opener.sense?.kind ?? '') &&
        second.tag === 'prep';
    if (isOffered) return [{ ...opener, tag: 'noun' }, ...tokens.slice(1)];
    const isService =
        opener.tag === 'noun' &&
        opener.sense?.kind !== 'person' &&
        !opener.isPlural &&
        second.verb?.form === 'ing' &&
        !second.isInCompound &&
        (isVerb(second, 'ing') || opener.sense?.kind === 'pet') &&
        isTag(at(tokens, 2), 'prep', 'mark', 'edge');
    if (!isService) return tokens;
    return [
        opener,
        {
            ...second,
            tag: 'noun',
            sense: { kind: 'service', isListed: true },
            nounLength: 2,
        },
        ...tokens.slice(2),
    ];
}

/** In a makeover, "worn out boots" and "sun faded chair" say what state the thing is in. */
export function withOpeningState(tokens: Phrase): Phrase {
    const start = isWord(first(tokens), 'a', 'an', 'the', 'my', 'our', 'this') ? 1 : 0;
    const [one, two] = [at(tokens, start), at(tokens, start + 1)];
    const isPhrasal =
        (one.verb?.mayBePast || one.verb?.form === 'done' || isWord(one, 'run', 'beat')) &&
        isWord(two, 'up', 'out', 'down');
    const isCaused =
        isWord(one, 'water', 'sun', 'smoke', 'fire', 'flood', 'heat', 'storm', 'rust', 'weather') &&
        /past|done/.test(two.verb?.form ?? '');
    const rest = tokens.slice(start + 2);
    const thing = isPhrasal || isCaused ? nounPhraseAt(rest) : null;
    // "Cleared out garage" is work done, and "ripped out the carpet" is told.
    if (
        !thing ||
        hasTag(thing.determiner, 'det', 'poss') ||
        one.meaning === 'cleans' ||
        one.meaning === 'fixes'
    )
        return tokens;
    const state = makeToken(`${one.low}-${two.low}`, 'adj');
    return [...tokens.slice(0, start), { ...state, isCued: true, cues: { neglected: 1 } }, ...rest];
}

/** "Hole-in-the-wall tacos" names a place by what it serves. */
export function withPremises(tokens: Phrase, lex: Lex): Phrase {
    const food = first(tokens).low === 'hole-in-the-wall' ? nounPhraseAt(tokens) : null;
    if (!food || !isFood(food.head)) return tokens;
    const place = lex(`${say(tokens.slice(0, food.end - 1))} ${food.head.singular} spot`);
    return [...place, ...tokens.slice(food.end)];
}
