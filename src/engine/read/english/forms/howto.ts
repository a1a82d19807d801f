import { HANDHELD_KINDS, PHYSICAL_KINDS } from '../../../brief';
import type { Idea } from '../idea';
import { findThing } from '../slots/findThing';
import { findSpan } from '../slots/span';
import { inflect, shortAction } from '../slots/task';
import { thingSlots } from '../slots/thing';
import { actionOf, isCommand } from '../syntax/clause';
import { isOneOf, nounPhraseAt, nounPhrasesIn } from '../syntax/nounPhrase';
import {
    at,
    findCue,
    first,
    hasCue,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    until,
    type Lex,
    type Phrase,
} from '../words/token';
import type { Draft } from './draft';
import { countOf } from './list';

/** "Not burn garlic" is taught as "avoid burning garlic". */
export function asAvoidance(words: Phrase, lex: Lex): Phrase | null {
    const action = skip(words, (token) => isNegative(token) || token.tag === 'to');
    const deed = action.filter((token) => token.low !== 'again');
    const isDenied = words.slice(0, words.length - action.length).some(isNegative);
    return isDenied && isVerb(first(action), 'base')
        ? [...lex('to avoid').slice(1), ...inflect(deed, 'ing')]
        : null;
}

/** "How to…", "how do I…", "how I…". */
function afterHow({ main, clause, lex }: Idea): Phrase | null {
    const how = main.findIndex((token) => token.low === 'how');
    const words = main.slice(how + 1);
    if (
        how < 0 ||
        hasTag(main.slice(0, how), 'wh') ||
        (clause && !hasWord(main.slice(0, how), 'show', 'teach')) ||
        isVerb(first(main), 'ing')
    )
        return null;
    const avoidance = asAvoidance(words, lex);
    if (avoidance) return avoidance;
    if (first(words).tag === 'to')
        return skip(words.slice(1), (token) => token.tag === 'adv' && token.low.endsWith('ly'));
    const subject = isWord(first(words), 'do', 'can', 'should') ? 1 : 0;
    const action = isWord(at(words, subject), 'i', 'we', 'you')
        ? actionOf(words.slice(subject + 1))
        : [];
    const isMethod =
        subject > 0 ||
        (isVerb(first(action), 'base') &&
            (first(words).low === 'i' || findThing(action) !== null)) ||
        first(action).meaning === 'makes';
    return action.length > 0 && isMethod ? action : null;
}

/** "A trick to peel garlic", "the best way to…", "a guide to making…". */
function afterMethod({ main, clause }: Idea): Phrase | null {
    const index = main.findIndex(
        (token, place) =>
            (isCue(token, 'howto') || isWord(token, 'way', 'secret')) &&
            token.nounLength === 1 &&
            isWord(at(main, place + 1), 'to', 'for'),
    );
    return index >= 0 && !clause && at(main, index + 2).tag === 'verb'
        ? main.slice(index + 2)
        : null;
}

function hasSteps({ rest, opening }: Idea): boolean {
    const steps = rest.filter(({ tokens }) => isCommand(tokens) && !isCue(first(tokens), 'terms'));
    const isRecipe =
        rest.length > 2 &&
        rest[0] === steps[0] &&
        !hasTag(opening, 'price') &&
        isWord(rest[0]?.opener ?? first([]), ':', '=', '-');
    return steps.length >= 2 || isRecipe;
}

/** A command to do something with the hands, or "making…" with no story around it. */
function asInstruction(idea: Idea): Phrase | null {
    const { hint, clause } = idea;
    const main = skip(idea.main, (token) => token.low === "let's");
    const verb = first(main);
    if (clause || main.some((token) => token.cues.routine === 2)) return null;
    const object = findThing(main);
    const isHandiwork = ['makes', 'fixes', 'cleans'].includes(verb.meaning ?? '')
        ? object !== null
        : inGroup(verb, 'instructs') &&
          object !== null &&
          (verb.low === 'remove' ||
              (verb.low === 'get' && hasWord(main, 'off', 'out', 'rid')) ||
              isOneOf(object, PHYSICAL_KINDS) ||
              nounPhrasesIn(main).some((noun) => noun.kind === 'software'));
    const isPrevention =
        verb.low === 'stop' &&
        isTag(at(main, 1), 'poss', 'noun', 'det') &&
        main.slice(2).some((token) => token.verb?.form === 'ing');
    const isTaught =
        isPrevention || hint === 'howto' || hasSteps(idea) || hasWord(main, 'steps', 'pro');
    if (isVerb(verb, 'ing'))
        return isTaught ||
            (isHandiwork &&
                !hasWord(main, 'my', 'our', 'every') &&
                (verb.meaning === 'makes' ||
                    object?.kind === 'plant' ||
                    (isWord(at(main, 1), 'a', 'an') && !inGroup(verb, 'daily'))))
            ? main
            : null;

    return isVerb(verb, 'base') && (isTaught || (isHandiwork && hint !== 'advice')) ? main : null;
}

/** "Pesto recipe" and "pesto: toast, blend" name only what is made. */
function fromResult(idea: Idea): Phrase | null {
    const { main, hint, clause, lex } = idea;
    const cue = findCue(main, 'howto');
    const isPrimer =
        ['software', 'skill', 'cosmetic', 'dish', 'cake', 'bread'].includes(
            nounPhraseAt(main)?.kind ?? '',
        ) &&
        idea.rest.length === 0 &&
        (hasWord(main, 'beginner', 'beginners') || /sec|min/.test(findSpan(main, 'in') ?? ''));
    const isLesson =
        isPrimer ||
        (cue !== null &&
            isWord(at(main, cue.start), 'tutorial', 'recipe', 'from', 'step') &&
            !at(main, cue.end).sense?.isListed);
    const isRecipe =
        (isCue(first(main), 'recipe') ||
            (first(main).low === 'perfect' && hasCue(main, 'habit')) ||
            /^\d+[ -](?:min|ingredient)/.test(say(main))) &&
        !hasTag(idea.opening, 'price') &&
        !hasCue(idea.opening, 'terms', 'currency');
    if (
        clause ||
        !(isLesson || isRecipe || hint === 'howto' || isWord(first(main), 'diy') || hasSteps(idea))
    )
        return null;
    const named = until(
        skip(main.slice(at(main, 1).low === 'only' ? 2 : 0), (token) =>
            isWord(token, 'diy', 'recipe', 'for'),
        ),
        (token) => token.cues.howto !== undefined && !token.isInCompound,
    );
    const result = nounPhraseAt(named);
    if (!result || at(named, result.end).low === "'s") return null;
    const isLook =
        isOneOf(result, ['cosmetic', 'body', 'skill'], hasWord(main, 'home') ? ['service'] : []) &&
        !isWord(first(main), 'diy', 'homemade');
    const isSolid = isOneOf(result, HANDHELD_KINDS, ['furniture']) && result.kind !== 'gadget';
    const isMade = (isSolid || hasCue(result.core, 'crafted')) && !isLook;
    if (!isMade && !isLook && !isLesson && !isWord(first(main), 'diy')) return null;
    const verb =
        isMade ||
        !(isLesson || isLook) ||
        hasWord(main, 'recipe') ||
        (hasWord(main, 'scratch') && !result.head.sense?.isListed)
            ? 'make'
            : isOneOf(result, ['software', 'gadget', 'appliance'])
              ? 'use'
              : 'do';
    const article =
        result.determiner.length > 0
            ? ''
            : (/^(?:an?|the)(?= )/.exec(thingSlots(result)['thing.a'] ?? '')?.[0] ?? '');
    return [...lex(`to ${verb} ${article}`).slice(1), ...result.tokens];
}

export function readHowTo(idea: Idea): Draft | null {
    const task = afterHow(idea) ?? afterMethod(idea) ?? asInstruction(idea) ?? fromResult(idea);
    if (!task || shortAction(task).length === 0) return null;
    // In "rug placement", the first word is no command.
    if (isWord(at(task, 1), 'placement', 'technique', 'basics', 'bun')) return null;
    const program = nounPhraseAt(
        until(idea.main, (token) => isCue(token, 'howto') || !isTag(token, 'noun')),
    );
    // Getting a stone out of a peach is about the peach.
    const source = isWord(first(task), 'get', 'remove', 'getting', 'removing')
        ? nounPhrasesIn(task).find(
              (noun) =>
                  isWord(at(task, noun.start - 1), 'of', 'off', 'from') &&
                  at(task, noun.start - 2).low !== 'rid' &&
                  isOneOf(noun, PHYSICAL_KINDS),
          )
        : undefined;
    return {
        form: 'howto',
        task,
        thing: program?.kind === 'software' ? program : (source ?? findThing(shortAction(task))),

        isAsked: idea.isAsked || (isWord(first(idea.main), 'how') && at(idea.main, 1).isFinite),
        listing: 'steps',
        count: last(task).low === 'steps' ? task.slice(-3).map(countOf).find(Boolean) : undefined,
    };
}
