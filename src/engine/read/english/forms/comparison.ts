import type { Idea } from '../idea';
import { clauseSlots } from '../slots/clauses';
import { findThing } from '../slots/findThing';
import { isOnlyMoment, momentIn } from '../slots/moments';
import { inflect } from '../slots/task';
import { articleFor, lacksArticle } from '../slots/thing';
import { readClause } from '../syntax/clause';
import { isAnimate, isSubstantial, nounPhraseAt, nounPhrasesIn } from '../syntax/nounPhrase';
import { splitParts, type Part } from '../syntax/parts';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isCue,
    isTag,
    isWord,
    last,
    makeToken,
    say,
    skip,
    trim,
    until,
    type Phrase,
    type Token,
} from '../words/token';
import type { Draft } from './draft';

function isMoment(side: Phrase): boolean {
    const isCounted = side.some(
        (token, index) => isCue(token, 'unit') && at(side, index + 1).tag === 'num',
    );
    const isAge =
        isWord(first(side), 'at', 'in') && side.length === 2 && /^\d+$/.test(last(side).low);
    return isCounted || isAge || isWord(last(side), 'later', 'now', 'today', 'after');
}

export function isThenAndNow(phrase: Phrase): boolean {
    const versus = phrase.findIndex((token) => token.low === 'vs');
    return versus >= 0 && (isMoment(phrase) || isOnlyMoment(phrase.slice(versus + 1)));
}

/** "My garden day 1 vs day 90" compares one thing with itself. */
function asChange(before: Phrase, after: Phrase, isMakeover: boolean): Draft | null {
    const early = momentIn(before);
    const thing = nounPhraseAt(before.slice(0, early?.start));
    const isOwn = isMakeover || hasWord(before.slice(0, 1), 'my', 'our');
    const isLater =
        isMoment(after) ||
        (isOwn && early && isOnlyMoment(after)) ||
        (isMakeover && hasCue(after, 'unit', 'day') && !nounPhrasesIn(after).some(isSubstantial));
    if (!thing || isCue(thing.head, 'unit') || !isLater) return null;
    const span = isWord(last(after), 'later') ? say(after.slice(0, -1)) : undefined;
    return { form: 'change', thing, cast: isAnimate(thing) ? thing : null, slots: { span } };
}

/** "Leasing vs financing a car" and "$1 vs $100 steak" name what both sides share only once. */
function withShared(a: Phrase, b: Phrase): Phrase {
    const areActs =
        [a, b].every((side) => first(side).verb?.form === 'ing') &&
        isWord(at(b, 1), 'a', 'an') &&
        !isWord(first(b), 'taking', 'getting', 'having', 'making') &&
        first(a).sense?.kind !== 'skill';
    const isSort = ({ tag, classes }: Token): boolean => tag === 'price' || /^v?a/.test(classes);
    const areSorts = isSort(first(a)) && (isSort(first(b)) || first(b).classes.includes('a'));
    return a.length === 1 && (areActs || areSorts)
        ? [{ ...first(a), tag: first(b).tag }, ...b.slice(1)]
        : a;
}

/** "Shopping online vs in store" and "Rome in May vs August" leave the second side's head unsaid. */
function withHead(a: Phrase, b: Phrase): Phrase {
    const link = a.findIndex(
        (token, index) => index > 0 && (isTag(token, 'prep', 'adv') || token.low === 'online'),
    );
    const isSort = (token: Token): boolean => token.classes.includes('a') || token.tag === 'adj';
    if (
        first(a).verb?.form === 'ing' &&
        a.length === 2 &&
        b.length === 1 &&
        [last(a), first(b)].every(isSort) &&
        first(b).verb?.form !== 'ing'
    )
        return [first(a), ...b];
    if (link < 0 || isWord(at(a, link), 'of', 'only', 'just')) return b;
    const head = a.slice(0, link);
    if (isTag(first(b), 'prep') || (b.length === 1 && isTag(first(b), 'adv'))) {
        const isBare = b.length === 1 && first(b).tag === 'prep';
        return [...head, ...b, ...(isBare ? a.slice(link + 1) : [])];
    }
    const [own, other] = [nounPhraseAt(a, link + 1), nounPhraseAt(b)];
    if (own?.end !== a.length || other?.end !== b.length) return b;
    const areTimes = [own, other].every(
        ({ head }) => isCue(head, 'time', 'day') || momentIn([head]),
    );
    const areAlike =
        first(a).verb?.form === 'ing' && own.kind === other.kind && other.head.verb?.form !== 'ing';
    const article = other.determiner.length === 0 ? own.determiner : [];
    return areTimes || areAlike ? [...a.slice(0, link + 1), ...article, ...b] : b;
}

/** Three or more sides are a list. */
function asLineUp(words: Phrase, rest: Part[]): Draft {
    const sides = splitParts(
        words.map((token) => (isWord(token, 'vs', 'versus') ? makeToken(';', 'mark') : token)),
    );
    return {
        form: 'list',
        slots: { list: 'contenders', unit: 'contender', units: 'contenders' },
        traits: ['list:picks'],
        topic: words,
        rest: sides,
        details: rest.map((part) => part.tokens),
        listing: 'points',
        count: sides.length,
    };
}

function opensQualifier(side: Phrase, index: number): boolean {
    const [before, token, next] = [at(side, index - 1), at(side, index), at(side, index + 1)];
    if (token.tag === 'conj') return readClause(side.slice(index + 1)) !== null;
    if (isWord(token, 'from', 'as', 'by'))
        return next.tag === 'pron' || nounPhraseAt(side, index + 1)?.kind === 'person';
    if (isWord(token, 'after', 'on'))
        return before.tag === 'noun' && isTag(next, 'num', 'det', 'verb');
    if (isWord(token, 'with', 'at'))
        return isTag(next, 'det', 'num') && before.tag === 'noun' && index === 1;
    return (
        isWord(token, 'for', 'in', 'which', 'when', 'during', 'according') && before.low !== 'ready'
    );
}

/** "Gas vs induction", "tea or coffee?". */
export function readComparison({ main, clause, isAsked, rest, lex, template }: Idea): Draft | null {
    const between = main.findIndex(
        (token, index) => token.low === 'between' && at(main, index - 1).singular === 'difference',
    );
    const isCompared = between > 0 || isWord(first(main), 'comparing', 'compare');
    const words = skip(main.slice(between + 1), (token) =>
        isWord(token, 'comparing', 'compare', 'testing'),
    );
    const isChoice =
        !clause &&
        !isTag(first(words), 'wh', 'be', 'modal') &&
        (!first(words).isFinite || (at(words, 1).low === 'or' && !!first(words).sense?.isListed)) &&
        !hasTag(words, 'mark') &&
        (isAsked || until(words, (token) => token.low === 'for').length <= 5);
    const versus = words.findIndex((token) => isWord(token, 'vs', 'versus', 'v'));
    const index =
        versus >= 0
            ? versus
            : words.findIndex(
                  (token) =>
                      (isChoice && token.low === 'or') ||
                      (isCompared && isWord(token, 'and', 'to', 'with')),
              );
    const a = trim(words.slice(0, Math.max(0, index)));
    const after = words
        .slice(index + 1)
        .filter((token) => !isWord(token, 'comparison', 'compared'));
    // "For beginners" or "in winter" is said of both sides, unless the first has its own.
    const hasOwn = hasTag(a, 'prep', 'wh', 'sub');
    const b = trim(
        until(
            after,
            (token, place) =>
                place > 0 &&
                (token.tag === 'sub' ? !hasTag(a, 'sub') : !hasOwn && opensQualifier(after, place)),
        ),
    );
    if ((isCompared && clause) || a.length === 0 || b.length === 0 || hasCue(a.slice(-1), 'change'))
        return null;
    if (hasWord(b, 'vs', 'versus')) return asLineUp(words, rest);
    if (a.length > 1 && last(a).singular === 'expectation' && b.length === 1)
        return {
            form: 'comparison',
            slots: { ...clauseSlots('a', a.slice(-1)), ...clauseSlots('b', b) },
            topic: a.slice(0, -1),
        };
    // A talk weighs kinds, as in "cloth vs disposable", and not two things in the room.
    const areKinds =
        template === 'talking-head' && a.length === 1 && (b.length === 1 || last(b).isPlural);
    const spoken = (side: Phrase): Phrase => {
        if (first(side).verb?.form === 'base' && first(side).classes === 'v')
            return inflect(side, 'ing');
        const noun = nounPhraseAt(side);
        const isCounted =
            noun &&
            (lacksArticle(noun) ||
                (first(side).tag === 'adj' &&
                    isCue(noun.head, 'celebration') &&
                    !noun.head.isPlural));
        if (!isCounted || areKinds || at(side, noun.end).tag === 'num') return side;
        return [...lex(versus < 0 ? articleFor(say(side)) : 'the'), ...side];
    };
    const [left, right] = [nounPhraseAt(a), nounPhraseAt(b)];
    const isContest =
        left !== null && isAnimate(left) && !(right && isAnimate(right)) && first(b).tag !== 'pron';
    return (
        asChange(a, b, template === 'before-after') ?? {
            form: 'comparison',
            slots: {
                ...clauseSlots('a', spoken(withShared(a, b))),
                ...clauseSlots('b', spoken(withHead(a, b))),
            },
            topic:
                isWord(last(b), 'reality') && rest[0] && !readClause(rest[0].tokens)
                    ? rest[0].tokens
                    : [...a, at(words, index), ...b],
            details: isWord(at(after, b.length + 1), 'someone') ? [after.slice(b.length)] : [],
            cast: isContest ? left : null,
            thing: isContest || isWord(first(a), 'me') ? findThing(b) : null,
        }
    );
}
