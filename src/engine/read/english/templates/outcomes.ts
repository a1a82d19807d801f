import { FIXED_KINDS } from '../../../brief';
import { standingAlone } from '../facts';
import type { Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { happeningsOf } from '../items';
import { clauseSlots } from '../slots/clauses';
import { inflect } from '../slots/task';
import { articleFor, lacksArticle } from '../slots/thing';
import { actionOf, isSpeakers, readClause } from '../syntax/clause';
import {
    isAnimate,
    isOneOf,
    isSubstantial,
    nounPhraseAt,
    nounPhrasesIn,
    type NounPhrase,
} from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    until,
    type Phrase,
} from '../words/token';

/** What changes: a named object or skill, or else the speaker's hair or progress. */
export function changedIn(phrase: Phrase, { opening, lex }: Idea): NounPhrase | null {
    const nouns = nounPhrasesIn(phrase).filter(isSubstantial);
    const body = nouns.find((noun) => isOneOf(noun, FIXED_KINDS, ['pet']));
    if (!body && hasCue(opening, 'hairdo')) return nounPhraseAt(lex('my hair'));
    // "Attic junk heap" is the attic.
    const room = phrase
        .filter((token) => token.sense?.kind === 'room' && !token.isInCompound)
        .slice(0, 1);
    return (
        nouns.find((noun) => noun.head.sense?.isListed && !isOneOf(noun, ['person'])) ??
        nounPhraseAt(room) ??
        nouns.find(
            (noun) =>
                !isAnimate(noun) &&
                (noun.head.classes.startsWith('n') || hasWord(noun.determiner, 'my')),
        ) ??
        nounPhraseAt(lex('my progress'))
    );
}

/** A side of "A to B" as it is said in a sentence. */
function sideOf(words: Phrase, { lex }: Idea): Phrase {
    const noun = nounPhraseAt(words);
    const isCountable =
        noun?.end === words.length &&
        noun.head.sense?.isListed &&
        lacksArticle(noun) &&
        first(words).low !== 'one';
    return isCountable ? [...lex(articleFor(first(words).text)), ...words] : words;
}

/** "Box room to studio", "my lawn: from mud to meadow". */
export function fromPair(idea: Idea, words: Phrase): Draft | null {
    const from = words.findIndex((token) => token.low === 'from');
    const joint = words.findIndex(
        (token, index) =>
            index > from + 1 &&
            !token.isInCompound &&
            isWord(token, 'to', 'into', 'turned', 'becomes'),
    );
    if (joint < 0) return null;
    const before = until(
        words.slice(from + 1, joint),
        (token, index) =>
            index > 0 && (isWord(token, 'down', 'up', 'back') || isVerb(token, 'past', 'done')),
    );
    const after = until(
        skip(words.slice(joint + 1), (token) => token.low === 'into'),
        (token, index) =>
            index > 0 &&
            (isTag(token, 'prep', 'sub', 'mark') || token.cues.change !== undefined) &&
            !isWord(token, 'of', 'as'),
    );
    const isSentence =
        from < 0 &&
        (hasTag(before, 'pron', 'be', 'wh') ||
            first(before).tag === 'verb' ||
            readClause(words.slice(0, joint)) !== null);
    const isPurpose =
        first(after).tag === 'verb' &&
        hasTag(after, 'det', 'poss', 'pron') &&
        !isVerb(first(after), 'ing');
    if (after.length === 0 || say(after) === 'life' || isSentence || isPurpose) return null;
    const goal = sideOf(after, idea);
    const isNamedLast = /^(?:body|room)$/.test(last(after).sense?.kind ?? '');
    return {
        form: 'change',
        thing: changedIn(
            words === idea.main
                ? words.slice(0, isNamedLast ? words.indexOf(last(after)) + 1 : joint)
                : [
                      ...until(idea.main, (token) => isCue(token, 'change')),
                      ...idea.lex(','),
                      ...before,
                  ],
            idea,
        ),
        slots: {
            goal: say(goal),
            ...clauseSlots('a', sideOf(before, idea)),
            ...clauseSlots('b', goal),
        },
        rest: idea.rest.filter(({ tokens }) => tokens !== words),
        listing: 'steps',
    };
}

/** "I couldn't swim a length. Now I swim a mile": the outcome is the goal. */
export function fromOutcome(idea: Idea, draft: Draft): Draft | null {
    const { main, clause, rest, lex } = idea;
    const wasUnable =
        clause !== null &&
        (isWord(clause.finite, "couldn't", 'could', 'used') ||
            (isSpeakers(clause) && clause.finite.low === 'was'));
    const outcome =
        rest.find(({ tokens }) => hasWord(tokens, 'now', 'today', 'finally')) ??
        (wasUnable ? rest.at(-1) : undefined);
    if (!outcome) return null;
    const words = standingAlone(outcome.tokens).filter(
        (token) => !isWord(token, 'now', 'today', 'just', 'finally'),
    );
    const result = readClause(words);

    const isOthers =
        isTag(first(words), 'det', 'poss') && (result !== null || last(words).verb?.form === 's');
    const predicate = result?.predicate ?? words;
    const action = actionOf(predicate);
    const state = skip(predicate, (token) => token.tag === 'be' || token.verb?.base === 'have');
    const isDone =
        action.length > 0 && first(action).verb?.base !== 'have' && first(predicate).tag !== 'be';
    const goal = isOthers ? [] : isDone ? inflect(action, 'ing') : state;
    if (isTag(first(goal), 'modal', 'pron', 'prep') || predicate.some(isNegative)) return null;
    const skill = nounPhraseAt(
        lex(`my ${main.findLast((token) => token.tag === 'verb')?.verb?.ing ?? ''}`),
    );
    const ability =
        skill?.kind === 'skill'
            ? skill
            : changedIn(
                  clause?.finite.low === 'used' && hasWord(main, 'my', 'our')
                      ? main
                      : (clause?.subject ?? []),
                  idea,
              );
    return {
        ...(draft.form === 'change'
            ? draft
            : { thing: wasUnable ? ability : changedIn(main, idea) }),
        form: 'change',
        slots: {
            goal: say(goal),
            claim: clause ? say(main) : undefined,
            ...clauseSlots(
                'turn',
                happeningsOf([outcome], idea).map(standingAlone).find(readClause) ?? [],
            ),
        },
        rest: rest.filter((part) => part !== outcome),
    };
}

/** "The shed is now a gym", "old sheets become a tent". */
export function fromBecoming({ clause, main }: Idea): Draft | null {
    if (!clause?.actor || clause.actor.kind === 'person') return null;
    const { actor, finite, predicate } = clause;
    const hasLink = isWord(at(predicate, 1), 'now', 'into');
    const goal = nounPhraseAt(predicate, hasLink ? 2 : 1);
    if (!goal || !(hasLink || finite.verb?.base === 'become')) return null;
    return { form: 'change', thing: actor, slots: { claim: say(main), goal: say(goal.tokens) } };
}
