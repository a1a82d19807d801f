import type { Idea } from '../idea';
import { asTopic } from '../slots/clauses';
import { findThing } from '../slots/findThing';
import { actionOf, innerAction, isCommand, readClause, withoutLeadIn } from '../syntax/clause';
import { nounPhraseAt } from '../syntax/nounPhrase';
import { traitsThatHold } from '../traits';
import {
    at,
    first,
    hasCue,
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
} from '../words/token';
import type { Draft } from './draft';
import { activityOf, topicOfClause } from './statementTopic';
import { speakersTask } from './story';
import { isOnSale } from './thing';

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
    // "The rise and fall of the fax" is about the fax.
    const isEssay =
        (template ?? 'talking-head') === 'talking-head' &&
        first(main).low === 'the' &&
        noun?.head.sense?.isListed === false;
    const about = main.findIndex((token, index) => {
        const before = at(main, index - 1);
        return (
            token.low === 'about' ||
            (token.low === 'of' && isEssay) ||
            (isTag(token, 'prep', 'to') &&
                ((isCue(before, 'angle') && !before.isInCompound) ||
                    (token.low === 'from' && before.verb?.base === 'learn')))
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
            template !== 'product-seeding' &&
            (noun.kind === 'abstract' || isEssay || isCue(noun.head, 'angle')));
    if (!isHeading || main.length < 2) return null;
    const subject = about > 0 ? main.slice(about + 1) : main;
    return {
        form: 'statement',
        thing: findThing(
            isPoint && about < 0
                ? main.slice(noun.end)
                : until(
                      subject,
                      (token) =>
                          token.low === 'works' ||
                          (about < 0 && token === last(subject) && token.verb?.form === 's'),
                  ),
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
function fromActivity({ main }: Idea): Draft | null {
    const action = actionOf(main);
    if (!isVerb(first(action), 'ing')) return null;
    return {
        form: 'statement',
        task: first(action).low === 'trying' ? innerAction(action) : action,
        meaning: first(action).meaning === 'struggles' ? 'struggles' : undefined,
        thing: findThing(until(action, (token) => token.low === 'that')),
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
