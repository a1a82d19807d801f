import { standingAlone } from '../facts';
import type { Idea } from '../idea';
import { happeningsOf } from '../items';
import { asTopic, clauseSlots } from '../slots/clauses';
import { findThing } from '../slots/findThing';
import { lacksArticle } from '../slots/thing';
import { actionOf, innerAction, isCommand, isPast, isSpeakers, readClause } from '../syntax/clause';
import { isAnimate, isSubstantial, nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isTag,
    isVerb,
    isWord,
    last,
    makeToken,
    say,
    skip,
    trim,
    type Phrase,
    type Token,
} from '../words/token';
import type { Draft } from './draft';

/** The scene as a clause, from "when you…", "me doing…", "my dad doing…" or "people who…". */
function sceneOf({ main, opening, hint, template, clause, lex }: Idea): Phrase | null {
    const when = main.slice(0, 7).findIndex((token) => isWord(token, 'when', 'whenever'));
    const reactor = at(main, when - 1);
    const isReaction =
        isWord(reactor, 'moment', 'feeling', 'face', 'acts', 'act', 'feel', 'look') ||
        (reactor.low === 'me' && when === 1) ||
        (reactor.sense?.cast !== undefined && nounPhraseAt(main)?.end === when);
    if (when === 0 || (isReaction && !clause && !hasTag(main.slice(0, when), 'to'))) {
        return hasTag(main, 'mark') && isCommand(main) ? null : main.slice(when + 1);
    }
    if (isWord(first(main), 'every') && isWord(at(main, 1), 'time')) return main.slice(2);
    if (first(main).low === 'every' && last(main).low === 'ever' && !clause)
        return [...lex('this is'), ...main];
    // "My laptop the second I hit save".
    const instant = main.findIndex(
        (token, index) =>
            isWord(token, 'second', 'minute', 'moment') && at(main, index - 1).low === 'the',
    );
    if (instant > 1 && nounPhraseAt(main)?.end === instant - 1) return main.slice(instant + 1);
    if (/^(?:how it feels|what it's like) to /.test(say(main.slice(0, 6))))
        return [...lex("you're trying"), ...skip(main, (token) => token.tag !== 'to')];
    const isDoing = (phrase: Phrase): boolean =>
        isVerb(first(skip(phrase, (token) => token.tag === 'adv')), 'ing');
    const me = main.findIndex((token) => token.low === 'me');
    if ((me === 0 || isCue(at(main, me - 2), 'genre')) && isDoing(main.slice(me + 1)))
        return [...lex("I'm"), ...main.slice(me + 1)];
    if (isWord(first(main), 'me') && at(main, 1).tag === 'prep' && !clause)
        return [...lex('this is'), ...main];
    // "How my gran answers the door" asks for an impression.
    const imitated = first(main).low === 'how' ? readClause(main.slice(1)) : null;
    if (
        imitated?.actor &&
        isAnimate(imitated.actor) &&
        (at(main, 1).low === 'my' || template === 'comedy') &&
        !isPast(imitated)
    )
        return main.slice(1);
    const isSketch = template === 'comedy' && !clause;
    if (isSketch && isDoing(main))
        return [...lex(hasWord(main, 'you', 'your', 'yourself') ? "you're" : "I'm"), ...main];
    const actor = clause ? null : nounPhraseAt(main);
    if (
        actor &&
        (isAnimate(actor) ||
            at(main, actor.end).low === 'trying' ||
            ((isSketch || at(main, actor.end + 1).low === 'me') &&
                isDoing(main.slice(actor.end))) ||
            isWord(actor.head, 'brain', 'chat'))
    ) {
        const after = main.slice(actor.end);
        const doing = [
            ...lex(lacksArticle(actor) ? 'the' : ''),
            ...actor.tokens,
            ...lex(actor.head.isPlural ? 'are' : 'is'),
            ...after,
        ];
        if (
            isDoing(after) &&
            (actor.determiner.length > 0 || actor.head.isPlural || !hasTag(opening, 'price'))
        )
            return doing;
        const isPlaced =
            isWord(first(after), 'at', 'in', 'on') &&
            (actor.head.isPlural
                ? actor.determiner.length === 0
                : isWord(first(main), 'my', 'every') || isCue(first(main), 'kin')) &&
            !hasTag(main, 'price');
        if (isPlaced) return [...lex('this is'), ...main];
        const isType = first(after).low === 'who' && !isWord(first(main), 'a', 'an');
        if (isType && (isSketch || !isVerb(at(after, 1), 'past')))
            return [...actor.tokens, ...after.slice(1)];
    }
    // "My plants after one day without me".
    if (isSketch && actor && isWord(at(main, actor.end), 'after', 'before', 'when', 'during'))
        return [...lex('this is'), ...main];
    if (hint !== 'situation') return null;
    if (clause) return main;
    if (isDoing(main)) return [...lex("you're"), ...main];
    return actor?.determiner.length ? [...lex("it's"), ...main] : null;
}

function asDefinite(token: Token, index: number): Token {
    return index === 0 && isWord(token, 'a', 'an') ? makeToken('the', 'det') : token;
}

/** Splits "you wave back and it wasn't for you" into how it starts and what it comes to. */
export function splitTurn(scene: Phrase, subject: Phrase): [setup: Phrase, turn: Phrase] {
    for (let index = subject.length + 1; index < scene.length; index++) {
        if (!isWord(at(scene, index), 'and', 'but', 'then', ',')) continue;
        const setup = trim(scene.slice(0, index));
        const after = skip(scene.slice(index), (token) => isTag(token, 'conj', 'mark'));
        if (readClause(after)) return [setup, after];
        if (first(skip(after, (token) => token.tag === 'adv')).isFinite)
            return [setup, [...subject.map(asDefinite), ...after]];
    }
    return [scene, []];
}

/** "My dog when I get home" presents somebody, so it cannot follow "you know when". */
function impressionOf({ main, lex }: Idea, setup: Phrase): string | undefined {
    if (say(setup).startsWith('this is ')) return say(setup);
    const actor = nounPhraseAt(main);
    if (!actor || !isAnimate(actor)) return undefined;
    const next = at(main, actor.end);
    return isWord(next, 'when', 'whenever', 'who') || isVerb(next, 'ing')
        ? say([...lex(lacksArticle(actor) ? 'this is the' : 'this is'), ...main])
        : undefined;
}

export function readSituation(idea: Idea): Draft | null {
    const scene = sceneOf(idea);
    const whole = scene && readClause(scene);
    if (!scene || !whole || idea.hint === 'advice' || idea.hint === 'review') return null;
    const [setup, ownTurn] = splitTurn(scene, whole.subject);
    const sequel = standingAlone(
        happeningsOf(idea.rest.slice(0, 1), { ...idea, clause: whole })[0] ?? [],
    );
    const takesSequel = ownTurn.length === 0 && readClause(sequel) !== null;
    const clause = readClause(setup) ?? whole;
    const action = innerAction(actionOf(clause.predicate));
    const lead = nounPhraseAt(idea.main);
    const isGroup =
        lead !== null &&
        isAnimate(lead) &&
        lead.head.isPlural &&
        isSubstantial(lead) &&
        lead.determiner.length === 0 &&
        isWord(at(idea.main, lead.end), 'at', 'in', 'on', 'when');
    const isActed =
        (isSpeakers(clause) || isWord(first(clause.subject), 'you')) &&
        !inGroup(first(action), 'states');
    const moment =
        !isActed && ownTurn.length === 0 && first(idea.main).low === 'when' && asTopic(idea.main);
    return {
        form: 'situation',
        slots: {
            topic: moment ? say(moment) : undefined,
            claim: impressionOf(idea, setup),
            setup: say(setup),
            ...clauseSlots('turn', takesSequel ? sequel : ownTurn),
        },
        premise:
            takesSequel && idea.template !== 'comedy'
                ? [...idea.main, ...idea.lex('and'), ...sequel]
                : idea.main,
        rest: idea.rest.slice(takesSequel ? 1 : 0),
        clause,
        cast: isGroup ? lead : undefined,
        task: isActed ? action : [],
        thing: findThing(scene),
    };
}
