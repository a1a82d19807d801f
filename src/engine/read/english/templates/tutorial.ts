import type { Form } from '../../../brief';
import { asWork } from '../forms/change';
import type { Draft } from '../forms/draft';
import { asAvoidance, readHowTo } from '../forms/howto';
import { isOnSale } from '../forms/thing';
import type { Idea } from '../idea';
import { shortAction } from '../slots/task';
import { articleFor, isMass, lacksArticle } from '../slots/thing';
import { isCommand, readClause } from '../syntax/clause';
import { FOOD_KINDS } from '../syntax/nounKind';
import { isOneOf, nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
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
    type Token,
} from '../words/token';

const KEPT: Form[] = ['howto', 'list', 'comparison', 'notice', 'whatif', 'plot', 'situation'];

/** What one is taught to do with a thing. Null when that could be anything. */
function verbFor(noun: NounPhrase): string | null {
    if (isCue(noun.head, 'played')) return 'play';
    if (/^(?:photo|picture|pic|selfie|\w+shot|note)$/.test(noun.head.singular)) return 'take';
    if (hasWord(noun.core.slice(0, -1), 'watercolor', 'watercolour', 'gouache')) return 'paint';
    if (isCue(noun.head, 'written')) return 'write';
    if (isWord(noun.head, 'sketch', 'drawing', 'portrait', 'doodle')) return 'draw';
    if (['knot', 'bowline', 'hitch', 'bow'].includes(noun.head.singular)) return 'tie';
    if (
        isCue(noun.head, 'look', 'hairdo') ||
        noun.kind === 'skill' ||
        (noun.kind === 'body' && (hasCue(noun.core, 'hairdo') || noun.head.singular === 'bun')) ||
        (noun.kind === 'abstract' && noun.head.verb?.form === 'ing' && !noun.head.sense?.isListed)
    )
        return 'do';
    if (isOneOf(noun, FOOD_KINDS) || hasCue(noun.core, 'crafted')) return 'make';
    if (!noun.head.classes && noun.core.some(({ sense }) => sense?.kind === 'dish')) return 'make';
    if (noun.kind === 'produce') return noun.core.length > 1 ? 'make' : 'prepare';
    if (noun.kind === 'plant') return 'look after';
    return isOneOf(noun, ['software', 'gadget', 'appliance', 'tool', 'cosmetic', 'kitchenware'])
        ? 'use'
        : null;
}

/** "Squeaky gate", "my scones are flat". */
function isFaulty(noun: NounPhrase, { main, opening, clause }: Idea): boolean {
    if (clause?.actor?.head === noun.head && hasTag(noun.determiner, 'poss')) return true;
    const isBroken =
        hasCue(noun.core, 'neglected', 'faulty', 'dirt') &&
        !isOneOf(noun, FOOD_KINDS, ['produce']) &&
        !noun.head.isInCompound;
    return (
        isBroken ||
        hasWord(opening, 'fix') ||
        hasWord(main, "won't") ||
        (first(main).low === 'what' && hasWord(main, 'when'))
    );
}

/** For a thing that no one verb goes with. */
function generalVerbFor(noun: NounPhrase, { rest, opening }: Idea): string {
    const isRecipe = rest.length > 1 && rest[0]?.opener.low === ':' && !noun.head.classes;
    if (isRecipe || hasWord(opening, 'recipe', 'ingredients')) return 'make';
    if (noun.kind === 'pet') return 'look after';
    return isOneOf(noun, ['paper', 'decor', 'toy', 'furniture', 'bag']) ? 'make' : 'master';
}

function articleOf(noun: NounPhrase, verb: string): string {
    if (verb === 'play' && noun.core.length === 1) return '';
    if (verb !== 'master') return lacksArticle(noun) ? articleFor(first(noun.tokens).text) : '';
    const isWhole =
        noun.determiner.length > 0 || noun.head.isPlural || noun.head.isName || isMass(noun);
    return isWhole ? '' : 'the';
}

function lessonOn(noun: NounPhrase, idea: Idea): Draft {
    const { main, lex } = idea;
    const verb = isFaulty(noun, idea) ? 'fix' : (verbFor(noun) ?? generalVerbFor(noun, idea));
    const after = main.slice(main.indexOf(noun.head) + 1);
    const tail = last(noun.tokens) === noun.head && first(after).low === 'of' ? after : [];
    const task = [
        ...lex(`how to ${verb} ${articleOf(noun, verb)}`).slice(2),
        ...noun.tokens,
        ...tail,
    ];
    return { form: 'howto', task, thing: noun, listing: 'steps' };
}

/** "Old jeans into a bag". */
function fromConversion({ main, lex }: Idea): Draft | null {
    const thing = nounPhraseAt(main);
    if (!thing || at(main, thing.end).low !== 'into') return null;
    const task = [...lex('how to turn').slice(2), ...main];
    return { form: 'howto', task, thing, listing: 'steps' };
}

/** "Lay gravel" looks like a noun phrase, but its first word is nearly always a verb. */
function fromBareCommand(idea: Idea): Draft | null {
    const { main, lex } = idea;
    const opener = first(main);
    if (main.length < 2 || !opener.classes.startsWith('v') || opener.isInCompound) return null;
    if (at(main, 1).sense?.kind === 'abstract' || isCue(at(main, 1), 'slight')) return null;
    const command = lex(`how to ${opener.low} ${say(main.slice(1))}`).slice(2);
    if (!isVerb(first(command), 'base') || last(main).sense?.kind === 'dish') return null;
    return { form: 'howto', task: command, thing: nounPhraseAt(command, 1), listing: 'steps' };
}

function fromNoun(idea: Idea, { thing }: Draft): Draft | null {
    if (first(idea.main).tag === 'prep') return null;
    const isMethod = (token: Token): boolean =>
        (isCue(token, 'howto') && !token.isInCompound) || token.low === 'lesson';
    // "The trick to flat seams" is about the seams.
    const link = idea.main.findIndex((token, index, words) =>
        token.low === 'to'
            ? isMethod(at(words, index - 1)) || at(words, index - 1).low === 'secret'
            : token.low === 'for' &&
              /^(?:\w+ fix|(?:one|a|the) (?:trick|hack))$/.test(say(words.slice(0, index))),
    );
    const named = until(
        idea.main,
        (token, index) => index > 0 && isMethod(token) && !isWord(token, 'technique', 'method'),
    );
    const noun =
        (link > 0 ? nounPhraseAt(idea.main, link + 1) : null) ??
        nounPhraseAt(named, first(named).low === 'beginner' ? 1 : 0) ??
        thing;
    return noun && noun.kind !== 'person' && !isMethod(noun.head) ? lessonOn(noun, idea) : null;
}

/** "Gate squeaks? Oil the hinge", "I fold my socks in thirds", "your knife is blunt". */
function fromSentence(idea: Idea, draft: Draft): Draft | null {
    const lesson = idea.rest
        .map(({ tokens }) =>
            readHowTo({
                ...idea,
                main: tokens,
                clause: readClause(tokens),
                rest: [],
                hint: isCommand(tokens) ? 'howto' : 'none',
            }),
        )
        .find((found) => found?.thing && !isWord(first(found.task ?? []), 'use', 'try', 'add'));
    if (lesson) return lesson;
    const { main, lex } = idea;
    const isAbility = isWord(first(main), 'can', "can't") && isTag(at(main, 1), 'pron', 'verb');
    const task = isAbility
        ? skip(main, (token) => isTag(token, 'modal', 'pron'))
        : (asAvoidance(main, lex) ?? asWork(draft.task ?? []));
    if (shortAction(task).length > 0)
        return {
            ...draft,
            form: 'howto',
            task,
            slots: { ...draft.slots, topic: undefined },
            listing: 'steps',
        };
    const { thing, isAsked } = draft;
    return thing?.head.sense?.isListed && isFaulty(thing, idea)
        ? { ...lessonOn(thing, idea), isAsked }
        : null;
}

/** Whatever has no marked form of its own is something to teach. */
export function asTutorial(idea: Idea, draft: Draft): Draft | null {
    const { main, clause, opening } = idea;
    const isExplained =
        draft.traits?.includes('why') ||
        draft.meaning === 'explains' ||
        hasWord(main, 'explained') ||
        (first(main).tag === 'wh' && !hasWord(main, 'to', 'i', 'you'));
    const isSold =
        (isOnSale(idea) && hasCue(opening, 'terms') && hasTag(opening, 'price')) ||
        draft.traits?.includes('owner');
    if (KEPT.includes(draft.form) || isExplained || isSold) return null;
    if (first(main).low === 'what' && at(main, 2).low === 'do' && isWord(at(main, 3), 'when', 'if'))
        return fromSentence(idea, {
            ...draft,
            task: [...idea.lex('how to respond').slice(2), ...main.slice(3)],
        });

    if (clause || idea.isAsked || isNegative(first(main)) || draft.form === 'question')
        return fromSentence(idea, draft);
    return first(main).tag === 'verb'
        ? (readHowTo({ ...idea, hint: 'howto' }) ?? fromSentence(idea, draft))
        : (fromConversion(idea) ??
              fromBareCommand(idea) ??
              fromNoun(idea, draft) ??
              fromSentence(idea, draft));
}
