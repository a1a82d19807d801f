import type { Idea } from '../idea';
import { asTopic } from '../slots/clauses';
import { findThing } from '../slots/findThing';
import { articleFor, lacksArticle, topicOf } from '../slots/thing';
import { isSubstantial, nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    isTag,
    isVerb,
    isWord,
    say,
    until,
    type Phrase,
    type Token,
} from '../words/token';
import type { Draft } from './draft';

function isHelper(token: Token): boolean {
    return isTag(token, 'be', 'modal')
        ? token.isFinite && token.low !== "let's"
        : isWord(token, 'do', 'does', 'did', 'has', 'have');
}

/** By its word order, since people leave the mark off. */
export function isQuestion(phrase: Phrase): boolean {
    const [opener, second] = [first(phrase), at(phrase, 1)];
    if (opener.tag === 'wh') {
        const isMeasured =
            (opener.low === 'how' && isTag(second, 'adj', 'adv')) || isWord(opener, 'which');
        const helper = phrase.findIndex((token) => token.isFinite);
        const isInverted =
            isHelper(at(phrase, helper)) &&
            at(phrase, helper - 1).tag !== 'pron' &&
            helper < phrase.length - 1;
        return (
            isHelper(second) ||
            (second.isFinite && isWord(opener, 'what', 'who')) ||
            (isMeasured && isInverted)
        );
    }
    if (isWord(opener, 'do', "don't", 'have'))
        return (
            isWord(second, 'you', 'i', 'we', 'they') ||
            (opener.low === 'do' &&
                second.tag !== 'adv' &&
                phrase.slice(2).some((token) => isVerb(token, 'base')) &&
                isTag(second, 'noun', 'adj'))
        );
    return isHelper(opener);
}

/** "Explain tides like I'm 5" asks what tides are. */
export function readExplainer({ main, lex }: Idea): Draft | null {
    if (first(main).low !== 'explain') return null;
    const subject = until(main.slice(1), (token) =>
        isWord(token, 'like', 'simply', 'to', 'in', 'for', 'using', 'with'),
    );
    const noun = nounPhraseAt(subject);
    if (!noun) return null;
    const article = lacksArticle(noun) ? lex(articleFor(first(subject).text)) : [];
    const question = [...lex(noun.head.isPlural ? 'what are' : 'what is'), ...article, ...subject];
    return {
        form: 'question',
        premise: question,
        slots: { question: say(question) },
        isAsked: true,
        meaning: 'explains',
        thing: noun,
    };
}

/** What is asked about: "flamingos" in "why are flamingos pink". */
function askedAbout(question: Phrase): Phrase | undefined {
    const start = first(question).tag === 'wh' ? 1 : 0;
    const subject = nounPhraseAt(question, start + 1);
    const isWhole =
        subject &&
        isHelper(at(question, start)) &&
        isSubstantial(subject) &&
        subject.end < question.length &&
        at(question, subject.end).low !== 'of';
    return isWhole ? asTopic(subject.tokens) : undefined;
}

export function readQuestion({ main, isAsked }: Idea): Draft | null {
    if (!isQuestion(main) && !(isAsked && main.some((token) => token.isFinite))) return null;
    const thing = findThing(main);
    const isChoice = isWord(first(main), 'should') && isWord(at(main, 1), 'i', 'you', 'we');
    // "What is a comet?" and "how does a kettle work?" are about nothing else.
    const isDefined =
        thing?.start === 2 &&
        isWord(first(main), 'what', 'how') &&
        main
            .slice(thing.end)
            .every((token) => token.tag === 'adv' || isWord(token, 'mean', 'work'));
    return {
        form: 'question',
        slots: { question: say(main), topic: isDefined ? topicOf(thing) : undefined },
        traits: isWord(first(main), 'why') ? ['why'] : [],
        isAsked: true,
        thing,
        task: isChoice ? until(main.slice(2), (token) => token.low === 'or') : [],
        topic: askedAbout(main),
    };
}
