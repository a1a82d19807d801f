import type { Trait } from '../../../brief';
import type { Idea } from '../idea';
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
import { isAnimate, nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasTag,
    hasWord,
    inGroup,
    isNegative,
    isVerb,
    isWord,
    say,
    type Phrase,
} from '../words/token';
import type { Draft } from './draft';
import { speakersTask } from './story';

/** The activity in "stop ironing jeans" or "don't iron jeans", which is talked about, not done. */
function activityOf(predicate: Phrase): string | undefined {
    const action = innerAction(fromMainVerb(predicate));
    const inner =
        inGroup(first(action), 'chains') && isVerb(at(action, 1), 'ing') ? action.slice(1) : action;
    const short = shortAction(inner);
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

function topicOfClause(clause: Clause): string | undefined {
    const { subject, actor, predicate } = clause;
    if (isVerb(first(subject), 'ing')) return taskSlots(shortAction(subject))['task.ing'];
    if (actor)
        return isAnimate(actor) &&
            !isWord(actor.head, 'people') &&
            !hasWord(actor.determiner, 'every', 'no')
            ? say(actor.tokens)
            : undefined;
    return isWord(first(subject), 'i', 'we', 'you') ? activityOf(predicate) : undefined;
}

function fromClause({ main, hint }: Idea): Draft | null {
    const why = main.slice(0, 4).findIndex((token) => isWord(token, 'why', 'reason'));
    const claim = main.slice(why + (isWord(at(main, why + 1), 'why') ? 2 : 1));
    const clause = readClause(claim);
    if (!clause) return null;
    const isAdvice =
        hint === 'advice' ||
        (isWord(first(clause.subject), 'you', 'everyone') &&
            hasWord(clause.predicate.slice(0, 3), 'should', "shouldn't", 'need', 'must'));
    const traits: Trait[] = [
        ...(why >= 0 ? (['why'] as const) : []),
        ...(isAdvice ? (['advice'] as const) : []),
    ];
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
function fromHeading({ main }: Idea): Draft | null {
    const about = main.findIndex(
        (token, index) =>
            token.low === 'about' ||
            (isWord(token, 'with', 'behind', 'on', 'of') &&
                isWord(
                    at(main, index - 1),
                    'problem',
                    'truth',
                    'science',
                    'thoughts',
                    'take',
                    'history',
                    'reality',
                    'cost',
                )) ||
            (token.low === 'from' && at(main, index - 1).verb?.base === 'learn'),
    );
    const isHeading =
        first(main).tag === 'wh' || (about > 0 && nounPhraseAt(main)?.kind === 'abstract');
    if (!isHeading || main.length < 3) return null;
    const subject = about > 0 ? main.slice(about + 1) : main;
    const isSayable = say(subject).length <= 40 && first(subject).tag !== 'pron';
    return {
        form: 'statement',
        thing: findThing(subject),
        topic: isSayable ? subject : undefined,
        traits: isWord(first(main), 'why') ? ['why'] : [],
        listing: 'points',
    };
}

/** "Learning to swim at 40". */
function fromActivity({ main, lex }: Idea): Draft | null {
    const isJourney = first(main).low === 'from' && hasTag(main, 'to');
    const action = isJourney ? [...lex('I am going').slice(2), ...main] : actionOf(main);
    if (!isVerb(first(action), 'ing')) return null;
    return {
        form: 'statement',
        task: action,
        thing: isJourney ? null : findThing(action),
        traits: ['me'],
        listing: 'points',
    };
}

export function readStatement(idea: Idea): Draft | null {
    return fromCommand(idea) ?? fromClause(idea) ?? fromHeading(idea) ?? fromActivity(idea);
}
