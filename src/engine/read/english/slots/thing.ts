import indefinite from 'indefinite';

import { PHYSICAL_KINDS, VENUE_KINDS, type BriefSlots } from '../../../brief';
import { isAnimate, isOneOf, type NounPhrase } from '../syntax/nounPhrase';
import { sayToCreator } from '../syntax/secondPerson';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isCue,
    isWord,
    last,
    say,
    skip,
    type Phrase,
    type Token,
} from '../words/token';

/** Leaves room for a few more words in a hook. */
const LONGEST_THING = 28;
/** A short pair of nouns is one name: nobody calls a rice cooker "the cooker". */
const LONGEST_KEPT_PAIR = 13;
const UNNAMING = 'new own brand-new lot more many much few enough same only'.split(' ');

export function isMass(noun: NounPhrase): boolean {
    const { head, determiner, start, kind, isUncounted = false } = noun;
    if (first(noun.core).low === 'one') return false;
    const isActivity =
        /...ing$/.test(head.low) &&
        (!head.sense?.isListed || ['skill', 'service', 'class'].includes(kind));
    // Only a headline drops the article of a countable noun, and only at its start.
    const isUsedBare =
        start > 0 && determiner.length === 0 && !head.isPlural && !head.sense?.isListed;
    return (
        isUncounted ||
        (isCue(head, 'mass') && !(head.low === 'space' && isOneOf(noun, VENUE_KINDS))) ||
        isActivity ||
        isUsedBare ||
        (!head.sense?.isListed &&
            (/(?:ness|ism|ology)$/.test(head.low) ||
                (kind === 'abstract' &&
                    determiner.length === 0 &&
                    /(?:tion|ity|ence|ance|cy|ia|phy|omy)$/.test(head.low))))
    );
}

function isProperName({ core, head, determiner }: NounPhrase, isProduct: boolean): boolean {
    return head.isName && first(core).isName && determiner.length === 0 && !isProduct;
}

/** The words that name the thing: no price, count or "new", and few enough to say. */
export function labelOf({ core, head }: NounPhrase): Phrase {
    let words = core.filter(
        (token) =>
            token.tag !== 'price' &&
            !(isWord(token, ...UNNAMING) && !token.isName && token !== head),
    );
    const isCounted =
        first(words).tag === 'num' &&
        (head.isPlural || first(words).low === 'one') &&
        !(isCue(at(words, 1), 'unit', 'measure') && words.length > 2) &&
        !/^\d{4}|\d\D/.test(first(words).low);
    if (isCounted) words = words.slice(1);
    while (
        say(words).length > LONGEST_THING &&
        words.indexOf(head) >= Math.max(2, head.nounLength) &&
        !first(words).isName &&
        !(first(words).isPlural && first(words).sense?.cast)
    ) {
        const pair =
            first(words).tag === 'num' ||
            at(words, 1).tag === 'conj' ||
            (first(words).tag === 'noun' && at(words, 1).verb?.form === 'past') ||
            at(words, 1).nounLength === 2;
        words = words.slice(pair ? 2 : 1);
    }
    return words.length > 0 ? words : core;
}

/** The head noun, whole if it is a compound or a name. */
export function headOf(noun: NounPhrase): Phrase {
    const { core, head } = noun;
    if (head.isName) return core.slice(core.findIndex((token) => token.isName));
    const end = core.indexOf(head) + 1;
    return end < core.length ? labelOf(noun) : core.slice(Math.max(0, end - head.nounLength), end);
}

export function articleFor(words: string): string {
    const [word = ''] = words.split(/[ -]/);
    if (/^[b-df-gj-np-tv-z][a-z]{2}/.test(word)) return 'a';
    // The library misses some words that start with a "you" sound.
    if (/^(?:us[ei]|uk[eu])/i.test(word)) return 'a';
    // A long word in capitals is shouted, not spelt out.
    return indefinite(word.length > 4 ? word.toLowerCase() : word, {
        articleOnly: true,
        numbers: 'colloquial',
    });
}

export function withArticle(words: string): string {
    return `${articleFor(words)} ${words}`;
}

function isSuperlative(token: Token): boolean {
    return (
        hasCue([token], 'superlative') ||
        (token.tag === 'adj' && /(?<!hon|mod)est\b|^worst/.test(token.low))
    );
}

export function thingSlots(noun: NounPhrase): BriefSlots {
    const { head } = noun;
    const determiner = skip(noun.determiner, (token) => isWord(token, 'all', 'both'));
    const label = labelOf(noun);
    const isUnclear =
        (isCue(head, 'container', 'assortment', 'partial', 'venueHead') ||
            !head.sense?.isListed ||
            (label.length === 2 && say(label).length <= LONGEST_KEPT_PAIR) ||
            isOneOf(noun, ['abstract', 'class', 'service'])) &&
        !head.isName &&
        label.length > 1 &&
        last(label) === head &&
        head.nounLength === 1;
    const sort = at(label, label.length - 2);
    const [thing, short] = [
        say(label),
        say(
            isUnclear && (sort.tag === 'noun' || isWord(head, 'place', 'spot'))
                ? label.slice(-1 - (isCue(sort, 'unit', 'measure') ? 2 : sort.nounLength))
                : headOf(noun),
        ),
    ];
    const isCountable = hasWord(determiner, 'a', 'an') || !isMass(noun);
    const isGeneral =
        head.isPlural &&
        noun.kind === 'abstract' &&
        first(noun.core).tag !== 'num' &&
        !hasCue(label, 'superlative');
    const isIdea =
        (!isCountable || isGeneral) &&
        determiner.length === 0 &&
        (isOneOf(noun, ['abstract', 'skill']) ||
            noun.isUncounted === true ||
            ((isCue(head, 'mass') || head.low.endsWith('ing')) &&
                !head.isPlural &&
                isOneOf(noun, ['outing', 'service', 'unknown']) &&
                isMass(noun)));
    if (isIdea || isProperName(noun, isOneOf(noun, PHYSICAL_KINDS) || head.low === 'airbnb')) {
        const forms = ['', '.the', '.this', '.a', '.short', '.you'];
        return Object.fromEntries(forms.map((form) => [`thing${form}`, thing]));
    }
    const isOwned =
        last(determiner).tag === 'poss' && !isWord(last(determiner), 'his', 'her', 'their', 'its');
    const [owner, yours] = isOwned ? [say(determiner), sayToCreator(determiner)] : ['the', 'the'];
    const isUnique = isSuperlative(first(label));
    const the = `${owner} ${thing}`;
    // An unlisted noun may be uncountable, and "the" is right either way.
    const mayBeMass =
        isCountable &&
        !head.isPlural &&
        !head.sense?.isListed &&
        !isAnimate(noun) &&
        !hasWord(determiner, 'a', 'an');
    // "Cheapest" and "better" take no determiner but "the".
    const isRanked =
        label.length > head.nounLength &&
        (isUnique ? !isWord(first(label), 'first', 'last') : first(label).low === 'better');
    const plain = isRanked ? say(label.slice(first(label).low === 'most' ? 2 : 1)) || thing : thing;
    const any = head.isPlural || !isCountable ? plain : withArticle(plain);
    return {
        thing: plain,
        'thing.the': the,
        'thing.this': `${head.isPlural ? 'these' : 'this'} ${isUnique ? short : plain}`,
        'thing.a': (isUnique && !isRanked) || mayBeMass ? the : any,
        'thing.short': `${owner} ${short}`,
        'thing.you': `${yours} ${short}`,
    };
}

/** A headline's "$3 burger" needs an article in a sentence. */
export function lacksArticle(noun: NounPhrase): boolean {
    const isCountable =
        !isMass(noun) &&
        noun.kind !== 'abstract' &&
        (noun.kind !== 'skill' || noun.head.sense?.isListed === true) &&
        (noun.kind !== 'unknown' || noun.core.length > 1);
    return (
        noun.determiner.length === 0 &&
        isCountable &&
        !noun.head.isPlural &&
        !noun.head.isName &&
        !isCue(noun.head, 'kin')
    );
}

/** The thing as something to talk about: "my sofa", "linen aprons", "the night market". */
export function topicOf(noun: NounPhrase): string {
    const slots = thingSlots(noun);
    const isBare = noun.determiner.every((token) => isWord(token, 'most', 'many', 'some', 'all'));
    const isGeneral =
        isBare && (noun.head.isPlural || isMass(noun)) && !isSuperlative(first(noun.core));
    const isAny = hasWord(noun.determiner, 'a', 'an') && !hasTag(noun.determiner, 'poss');
    return slots[isGeneral || isAny ? 'thing.a' : 'thing.the'] ?? '';
}
