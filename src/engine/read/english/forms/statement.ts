import type { Idea } from '../idea';
import { asTopic } from '../slots/clauses';
import { shortAction, taskSlots } from '../slots/task';
import { findThing } from '../slots/thing';
import {
    actionOf,
    fromMainVerb,
    innerAction,
    isCommand,
    readClause,
    withoutLeadIn,
    type Clause,
} from '../syntax/clause';
import { isAnimate, isSubstantial, nounPhraseAt } from '../syntax/nounPhrase';
import { traitsThatHold } from '../traits';
import {
    at,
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
    type Phrase,
} from '../words/token';
import type { Draft } from './draft';
import { speakersTask } from './story';
import { isOnSale } from './thing';

/** The activity in "stop ironing jeans" or "don't iron jeans", which is talked about, not done. */
function activityOf(predicate: Phrase): string | undefined {
    const outer = fromMainVerb(predicate);
    const action = first(outer).verb?.base === 'learn' ? outer : innerAction(outer);
    const inner =
        inGroup(first(action), 'chains') && isVerb(at(action, 1), 'ing') ? action.slice(1) : action;
    const short = shortAction(until(inner, (token) => token.low === 'anymore'));
    return inGroup(first(inner), 'states') || hasWord(short, 'this', 'it')
        ? undefined
        : taskSlots(short)['task.ing'];
}

function fromCommand({ main }: Idea): Draft | null {
    if (!isCommand(main)) return null;
    const command = withoutLeadIn(main);
    const isWarning =
        command.slice(0, 2).some(isNegative) ||
        isWord(first(command), 'stop', 'quit', 'avoid', 'skip');
    const isDoing = isWarning && !isWord(first(command), 'avoid', 'skip');
    return {
        form: 'statement',
        traits: isWarning ? ['advice', 'you', 'against'] : ['advice', 'you'],
        task: isWarning ? [] : actionOf(command),
        thing: findThing(command),
        slots: { topic: isDoing ? activityOf(command) : undefined },
        listing: 'points',
    };
}

function topicOfClause({ subject, actor, predicate }: Clause): string | undefined {
    if (first(subject).low === 'being') return say(subject);
    if (isVerb(first(subject), 'ing')) return taskSlots(shortAction(subject))['task.ing'];
    if (actor)
        return isAnimate(actor) &&
            actor.determiner.length === 0 &&
            actor.head.isPlural &&
            isSubstantial(actor)
            ? say(actor.tokens)
            : undefined;
    const about = predicate.findIndex((token) => token.low === 'about');
    if (about > 0 && at(predicate, about + 1).tag !== 'to')
        return say(asTopic(predicate.slice(about + 1)) ?? []);
    const judged = skip(predicate, (token) => token.tag !== 'to').slice(1);
    if (first(subject).low === 'it')
        return first(judged).low === 'be' && asTopic(judged)
            ? `being ${say(judged.slice(1))}`
            : activityOf(judged);
    if (!isWord(first(subject), 'i', 'we', 'you')) return undefined;
    // In "you're allowed to rest", the activity is the resting.
    if (first(predicate).tag === 'be' && isVerb(first(fromMainVerb(predicate)), 'past', 'done'))
        return activityOf(judged);
    const isState =
        first(predicate).tag === 'be' &&
        last(predicate).tag === 'adj' &&
        predicate.slice(1, -1).every((token) => token.tag === 'adv');
    return isState ? `being ${last(predicate).text}` : activityOf(predicate);
}

function fromClause(idea: Idea): Draft | null {
    const { main, hint } = idea;
    const why = main
        .slice(0, 4)
        .findIndex(
            (token, index) =>
                (isWord(token, 'why', 'reason') &&
                    !main.slice(0, index).some((word) => word.tag === 'verb')) ||
                (index === 1 &&
                    token.low === 'time' &&
                    isWord(first(main), 'the', 'that') &&
                    at(main, 2).isName) ||
                (index === 0 && token.low === 'how' && isWord(at(main, 1), 'i', 'we')),
        );
    const claim = main.slice(why + (isWord(at(main, why + 1), 'why') ? 2 : 1));
    const clause = readClause(claim);
    if (!clause) return null;
    const isAdvice =
        hint === 'advice' ||
        (isWord(first(clause.subject), 'you', 'everyone') &&
            hasWord(clause.predicate.slice(0, 3), 'should', "shouldn't", 'need', 'must'));
    const isTrade =
        isWord(first(clause.subject), 'we', 'i') &&
        isVerb(clause.finite, 'base') &&
        (idea.rest.some(({ tokens }) => hasCue(tokens, 'terms')) ||
            (first(clause.subject).low === 'we' &&
                (isOnSale(idea) || ['fixes', 'cleans'].includes(clause.finite.meaning ?? ''))));
    const traits = traitsThatHold({
        why: why >= 0 && at(main, why).low !== 'time',
        advice: isAdvice,
        owner: isTrade,
    });
    return {
        form: 'statement',
        traits,
        slots: { claim: say(claim), topic: topicOfClause(clause) },
        clause,
        task: speakersTask(clause),
        thing: findThing(claim),
        listing: 'points',
    };
}

/** "What nobody says about renting", "how tides work", "the truth about oat milk". */
function fromHeading({ main, template }: Idea): Draft | null {
    const noun = nounPhraseAt(main);
    const about = main.findIndex((token, index) => {
        const before = at(main, index - 1);
        return (
            token.low === 'about' ||
            (isTag(token, 'prep', 'to') &&
                (isCue(before, 'angle') || (token.low === 'from' && before.verb?.base === 'learn')))
        );
    });
    const isPoint =
        noun !== null &&
        (isCue(noun.head, 'mistakes', 'reasons') ||
            isWord(noun.head, 'thing', 'advice', 'habit', 'rule')) &&
        noun.end < main.length;
    const isHeading =
        (first(main).tag === 'wh' && !isWord(first(main), 'that') && !isVerb(at(main, 1), 'ing')) ||
        isWord(first(main), 'being') ||
        (first(main).low === 'the' && at(main, noun?.end ?? -1).low === 'who') ||
        (about === 1 && first(main).low === 'talking') ||
        (about === 2 && first(main).low === 'in') ||
        isPoint ||
        (about > 0 &&
            noun !== null &&
            ((noun.kind === 'abstract' && template !== 'product-seeding') ||
                isCue(noun.head, 'angle')));
    if (!isHeading || main.length < 2) return null;
    const subject = about > 0 ? main.slice(about + 1) : main;
    return {
        form: 'statement',
        thing: findThing(
            isPoint && about < 0
                ? main.slice(noun.end)
                : until(subject, (token) => token.low === 'works'),
        ),
        topic: asTopic(subject),
        traits: isWord(first(main), 'why') ? ['why'] : [],
        listing: 'points',
    };
}

/** "Before you hire a van", "before your first shift". */
function fromWarning({ main }: Idea): Draft | null {
    if (first(main).low !== 'before' || hasCue(main, 'change')) return null;
    const words = skip(main.slice(1), (token) => token.low === 'you');
    return {
        form: 'statement',
        thing: findThing(words),
        slots: { topic: activityOf(words) },
        traits: ['advice'],
        listing: 'points',
    };
}

/** "A freezer hack", "pensions explained". */
function fromLabel({ main }: Idea): Draft | null {
    const start = main.findIndex((token) =>
        isWord(token, 'hack', 'trick', 'tip', 'explained', '101', 'basics', 'guide', 'advice'),
    );
    const thing = start > 0 ? findThing(main.slice(0, start)) : null;
    return thing && { form: 'statement', thing, traits: ['advice'], listing: 'points' };
}

/** "Learning to swim at 40". */
function fromActivity({ main, lex }: Idea): Draft | null {
    const isJourney = first(main).low === 'from' && hasTag(main, 'to');
    const action = isJourney ? [...lex('I am going').slice(2), ...main] : actionOf(main);
    if (!isVerb(first(action), 'ing')) return null;
    return {
        form: 'statement',
        task: first(action).low === 'trying' ? innerAction(action) : action,
        meaning: first(action).meaning === 'struggles' ? 'struggles' : undefined,
        thing: isJourney ? null : findThing(until(action, (token) => token.low === 'that')),
        traits: ['me'],
        listing: 'points',
    };
}

/** "Less is more": a saying, whose subject need not be a noun. */
function fromSaying({ main }: Idea): Draft | null {
    const isSaying = main.length > 2 && isWord(at(main, 1), 'is', "isn't", 'beats');
    return isSaying
        ? { form: 'statement', slots: { claim: say(main), sentence: say(main) }, listing: 'points' }
        : null;
}

export function readStatement(idea: Idea): Draft | null {
    return (
        fromCommand(idea) ??
        fromClause(idea) ??
        fromHeading(idea) ??
        fromWarning(idea) ??
        fromLabel(idea) ??
        fromActivity(idea) ??
        fromSaying(idea)
    );
}
