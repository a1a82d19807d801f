import type { Idea } from '../idea';
import { asTopic } from '../slots/clauses';
import { isCommand, withoutLeadIn } from '../syntax/clause';
import { FOOD_KINDS } from '../syntax/nounKind';
import { isAnimate, isOneOf, nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isCue,
    isNegative,
    isWord,
    last,
    say,
    skip,
    until,
    type Token,
} from '../words/token';
import type { Draft } from './draft';
import { aboutOf, finerKinds, kindByPurpose, listKind, occasionOf } from './listKinds';
import { readNevers } from './never';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
    ' ',
);
/** Before a plural, these promise a round-up. */
const ROUND_UPS = 'underrated overrated cheap free hidden weird easy useful useless'.split(' ');
const LARGEST_COUNT = 101;
const LONGEST_LIST = 44;
const LONGEST_IN_HOOK = 40;
const LONGEST_WHOLE_TOPIC = 30;

export function countOf(token: Token): number | undefined {
    const count = /^\d+$/.test(token.low) ? Number(token.low) : NUMBER_WORDS.indexOf(token.low);
    return count >= 2 && count <= LARGEST_COUNT ? count : undefined;
}

function unitIndexOf({ core }: NounPhrase): number {
    return core.findIndex((token) => token.tag === 'noun' && token.isPlural && !token.isName);
}

/** "4 interview mistakes", "signs you need a break", "my top five snacks". */
function fromHeading({ main, clause, rest, opening, template }: Idea): Draft | null {
    const announced = main.findIndex(
        (token, index) => token.tag === 'be' && isWord(at(main, index - 1), 'here', 'these'),
    );
    const words = skip(withoutLeadIn(main.slice(announced + 1)), (token) =>
        isWord(token, 'the', 'my', 'our', 'top', 'only'),
    );
    const isMeasure =
        (isCue(at(words, 1), 'unit', 'measure', 'currency') && !isCue(at(words, 1), 'tips')) ||
        isWord(at(words, 1), 'step');
    const isCrowd =
        at(words, 1).low === 'people' &&
        (first(main).low === 'the' || hasWord(words, 'every', 'you'));
    const count = isMeasure && !isCrowd ? undefined : countOf(first(words));
    // "1 tip" and "500 tips" cannot be counted off.
    if (!count && !isMeasure && /^\d{1,3}$/.test(first(words).low)) return null;
    const phrase = count ? words.slice(1) : words;
    const noun = nounPhraseAt(phrase);
    const index = noun && noun.determiner.length === 0 ? unitIndexOf(noun) : -1;
    if (!noun || index < 0) return null;
    const head = at(phrase, index);
    const unit = phrase.slice(
        listKind(phrase.slice(index - 1, index + 1)) ? index - 1 : index + 1 - head.nounLength,
        index + 1,
    );
    const kind = head.sense?.kind === 'body' ? null : listKind(unit);
    const after = phrase.slice(index + 1);
    const isSentence =
        clause !== null &&
        !(count && hasCue(after, 'review')) &&
        (first(skip(after, (token) => token.tag === 'adv')).isFinite ||
            (!kind && (isAnimate(noun) || !count)));
    const isRoundUp =
        (template === null || template === 'talking-head') &&
        rest.length === 0 &&
        (isWord(first(main), ...ROUND_UPS) || (main[0] === head && first(after).low === 'that'));
    const isRanked =
        isRoundUp ||
        isWord(first(phrase), 'best', 'worst', 'favorite', 'favourite') ||
        isWord(first(main), 'top') ||
        (main[0] === head &&
            first(after).low === 'that' &&
            (isCue(head, 'generic') || noun.kind === 'abstract'));
    const isOffer =
        !kind &&
        ((hasTag(after.slice(0, 2), 'price') && isWord(first(after), 'for')) ||
            isCue(head, 'container'));
    const isPlainThing =
        !count &&
        (kind === 'list:picks'
            ? hasTag(opening, 'price') && rest.length > 0
            : template === 'product-seeding' && first(main).low === 'our');
    const isTuition =
        head.singular === 'lesson' && !count && !isWord(first(after), 'from', 'i', 'learned', 'my');
    const isOneDish =
        !count &&
        isOneOf(noun, FOOD_KINDS) &&
        (template === 'tutorial' || isWord(first(after), 'in', 'near', 'i'));
    // "Six painters, one wall" counts a scene's parts.
    const isTally =
        !kind &&
        after.length === 0 &&
        rest[0]?.opener.low === ',' &&
        first(rest[0].tokens).low === 'one';
    if (
        isTally ||
        isOneDish ||
        isWord(last(main), 'challenge', 'results') ||
        isTuition ||
        isSentence ||
        isOffer ||
        isPlainThing ||
        !(count || kind || isRanked)
    )
        return null;
    const named = phrase.slice(0, index + 1);
    const whole = until(phrase, (token) => token.tag === 'mark');
    const canStandAlone =
        named.some((token) => token !== head && token.tag === 'noun') || !(kind || isCrowd);
    const about =
        kind && !(kind === 'list:picks' && canStandAlone)
            ? aboutOf(phrase.slice(0, index + 1 - unit.length), after)
            : {};

    return {
        form: 'list',
        slots: {
            list: say(say(whole).length > LONGEST_LIST && canStandAlone ? named : whole),
            unit: say([...unit.slice(0, -1), { ...head, text: head.singular }]),
            units: say(unit),
            occasion: occasionOf(whole.slice(index + 1)),
            // A hook has no room for a heading this long, so a scene must say it.
            sentence: say(whole).length > LONGEST_IN_HOOK ? `these are ${say(whole)}` : undefined,
        },
        traits: [
            kindByPurpose(head, after) ??
                kind ??
                (noun.kind === 'person' ? 'list:types' : 'list:picks'),
            ...finerKinds(head, noun, after),
        ],
        task: about.task,
        topic: about.task
            ? undefined
            : (about.topic ??
              (canStandAlone && !(named.length === 1 && say(whole).length <= LONGEST_WHOLE_TOPIC)
                  ? skip(named, (token) => isCue(token, 'superlative', 'praise'))
                  : asTopic(whole))),
        listing: 'points',
        count,
    };
}

/** "Night photography, 4 common mistakes" names the subject first. */
function afterSubject(idea: Idea): Draft | null {
    const { main, clause, opening } = idea;
    const [heading, ...rest] = idea.rest;
    if (clause || !heading || !countOf(first(heading.tokens)) || hasTag(opening, 'price', 'wh'))
        return null;
    const list = fromHeading({ ...idea, main: heading.tokens, rest });
    const isAdvice = hasCue(heading.tokens, 'tips', 'mistakes', 'reasons', 'types', 'wording');
    if (!list || !isAdvice || hasWord(heading.tokens, 'steps') || idea.template === 'day-in-life')
        return null;
    const premise = [...main, heading.opener, ...heading.tokens];
    // "Lessons" alone would not say what they are about.
    const isBare = heading.tokens.length === 2 && !first(main).isFinite;
    const link = first(main).tag === 'num' ? 'from' : 'about';
    const slots = isBare
        ? { ...list.slots, list: `${list.slots?.list} ${link} ${say(main)}` }
        : list.slots;
    return {
        ...list,
        slots,
        premise,
        topic: first(main).isFinite ? list.topic : asTopic(main),
        rest,
    };
}

/** "Avoid these 4 plants", "try these 3 stretches". */
function afterCommand(idea: Idea): Draft | null {
    const { main } = idea;
    const start = main.findIndex((token) => token.low === 'these') + 1;
    if (start === 0 || !countOf(at(main, start)) || !isCommand(main)) return null;
    const list = fromHeading({ ...idea, main: main.slice(start), clause: null });
    const isWarning = isNegative(first(main)) || isCue(first(main), 'shunned');
    return list && isWarning && !list.traits?.includes('list:phrases')
        ? { ...list, traits: ['list:mistakes'] }
        : list;
}

/** In "3 saving rules my aunt taught me" or "cheap picnic spots", the unit looks like a verb. */
function fromHiddenUnit({ main }: Idea): Draft | null {
    const count = countOf(first(main));
    const unit = main.slice(1, 4).find((token) => listKind([token]) && token.low.endsWith('s'));
    const kind = unit && listKind([unit]);
    const isList = count
        ? hasWord(main, 'taught', 'learned', 'learnt')
        : isWord(first(main), ...ROUND_UPS) && unit?.tag === 'verb';
    if (!unit || !kind || !isList) return null;
    return {
        form: 'list',
        slots: { list: say(main.slice(count ? 1 : 0)), unit: unit.singular, units: unit.low },
        traits: unit.singular === 'spot' ? [kind, 'list:places'] : [kind],
        cast: null,
        listing: 'points',
        count,
    };
}

export function readList(idea: Idea): Draft | null {
    return (
        readNevers(idea) ??
        fromHeading(idea) ??
        afterSubject(idea) ??
        afterCommand(idea) ??
        fromHiddenUnit(idea)
    );
}
