import type { Item } from '../../brief';
import { buildOf } from './build';
import { asPartOfDay } from './dayParts';
import { isDated, kindOfFact, standingAlone } from './facts';
import { OFFER_FORMS, type Draft } from './forms/draft';
import { isQuestion } from './forms/question';
import { isOnSale } from './forms/thing';
import type { Idea } from './idea';
import { definite } from './identities';
import { durationAt } from './slots/span';
import { isCommand, isPast, isSpeakers, readClause } from './syntax/clause';
import { isOneOf } from './syntax/nounPhrase';
import { joinParts, type Part } from './syntax/parts';
import { sayToCreator } from './syntax/secondPerson';
import {
    at,
    first,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isTag,
    isWord,
    last,
    say,
    skip,
    trim,
    type Phrase,
} from './words/token';

export function splitAt(phrase: Phrase, isJoint: (index: number) => boolean): Phrase[] {
    const index = phrase.findIndex(
        (_, place) => place > 0 && place < phrase.length - 1 && isJoint(place),
    );
    if (index < 0) return [phrase];
    return [trim(phrase.slice(0, index)), phrase.slice(index)].filter((half) => half.length > 0);
}

/** Splits at "then", and at the "and" before a list's last entry. */
export function listEntries(parts: Part[], count: number | undefined): Phrase[] {
    const entries = parts.flatMap(({ tokens }) =>
        splitAt(tokens, (index) => at(tokens, index).low === 'then'),
    );
    const final = entries.at(-1) ?? [];
    const isSubtitle = parts.length === 1 && '|(-'.includes(parts[0]?.opener.low ?? '');
    if (entries.length === count || first(final).tag === 'conj' || isSubtitle) return entries;
    const isOneDish = (index: number): boolean =>
        [index - 1, index + 1].every((near) => at(final, near).sense?.kind === 'dish');
    const isAlike = (index: number): boolean =>
        count
            ? entries.length === count - 1
            : isCommand(final) === isCommand(final.slice(index + 1)) &&
              !readClause(final) &&
              !isOneDish(index);
    return [
        ...entries.slice(0, -1),
        ...splitAt(
            final,
            (index) =>
                at(final, index).tag === 'conj' && at(final, index).low === 'and' && isAlike(index),
        ),
    ].filter((entry) => entry.length > 0);
}

/** Whole clauses: a part with no subject of its own borrows the story's, or stays with the last. */
export function happeningsOf(parts: Part[], { clause, lex }: Idea): Phrase[] {
    const head = clause?.actor?.head;
    const pronoun = head && (isCue(head, 'male') ? 'he' : isCue(head, 'female') ? 'she' : null);
    const named =
        clause?.actor && !clause.actor.head.isPlural && !isSpeakers(clause)
            ? definite(clause.actor, lex)
            : (clause?.subject ?? []);
    const subject = pronoun && !head.isPlural ? lex(pronoun) : named;
    const happenings: Part[] = [];
    for (const part of parts) {
        const words = standingAlone(part.tokens);
        const verb = first(skip(words, (token) => token.tag === 'adv'));
        const earlier = happenings.at(-1);
        const continues =
            part.closer.low !== '?' &&
            !(verb.low === 'took' && durationAt(words, 1)) &&
            (verb.isFinite ||
                verb.tag === 'verb' ||
                (verb.verb?.form === 's' &&
                    !verb.sense?.isListed &&
                    words.length > 1 &&
                    !readClause(words))) &&
            (verb.verb?.form === clause?.finite.verb?.form ||
                (verb.verb?.form === 's' && clause?.finite.low === 'is') ||
                (verb.verb?.mayBePast && clause !== null && isPast(clause)));
        if (continues)
            happenings.push({
                ...part,
                tokens: [
                    ...subject,
                    ...words.map((token) =>
                        token === verb
                            ? { ...token, tag: token.closed ?? 'verb', isFinite: true }
                            : token,
                    ),
                ],
            });
        else if (
            earlier &&
            part.opener.low === ',' &&
            !readClause(words) &&
            !hasTag(words, 'price')
        )
            happenings.splice(-1, 1, joinParts(earlier, part));
        else happenings.push(part);
    }
    return happenings.map((part) => part.tokens);
}

function isCount(entry: Phrase): boolean {
    return first(entry).tag === 'num' && !isDated(entry.slice(0, 1));
}

/** Words to say or to drop are quoted exactly, down to a closing "but". */
export function quotedItems(parts: Part[], { opening }: Idea): Item[] {
    return parts.map(({ tokens }) => {
        const next = at(opening, opening.indexOf(last(tokens)) + 1);
        const words = skip(
            next.tag === 'conj' ? [...tokens, next] : tokens,
            (token) => token.low === 'and',
        );
        const said = `"${say(words).replace(/^["“'‘]|["”'’]$/g, '')}"`;
        return { said, shown: said };
    });
}

function isRemark(words: Phrase): boolean {
    return hasTag(words, 'pron', 'be', 'modal');
}

/** "…all my old hobbies, like the ukulele and the skates" lists some of them. */
export function examplesIn([part, ...others]: Part[], { main, clause }: Idea): Phrase[] {
    const words = part?.tokens ?? [];
    const lead = isWord(first(words), 'like', 'including')
        ? 1
        : say(words.slice(0, 2)) === 'such as'
          ? 2
          : 0;
    const isOfMany =
        hasWord(main, 'all') ||
        (clause?.predicate ?? main).some((token) => token.tag === 'noun' && token.isPlural);
    if (!part || lead === 0 || !isOfMany) return [];
    const run = others.findIndex(({ tokens, opener }) => opener.low !== ',' || isRemark(tokens));
    const parts = [
        { ...part, tokens: words.slice(lead) },
        ...others.slice(0, run < 0 ? undefined : run),
    ];
    const examples = parts.flatMap(({ tokens }, index) =>
        index < parts.length - 1
            ? [tokens]
            : splitAt(tokens, (place) => at(tokens, place).low === 'and'),
    );
    return examples.length > 1 && !examples.some(isRemark) ? examples : [];
}

/** After a colon, what is sold or reviewed has facts. Any other heading has items. */
function headsList(idea: Idea, { form, thing, traits }: Draft): boolean {
    if (form !== 'thing') return !OFFER_FORMS.includes(form) && !traits?.includes('owner');
    if (isOnSale(idea) || idea.template === 'product-seeding' || idea.template === 'store-review')
        return false;
    return idea.template !== null || !thing || isOneOf(thing, ['abstract', 'skill', 'person']);
}

function pickSteps(entries: Phrase[]): Phrase[] {
    const isStep = (entry: Phrase): boolean =>
        isCommand(entry) || (entry.length === 1 && inGroup(first(entry), 'instructs'));
    const isMethod = entries.length > 2 && entries.some(isStep);
    return entries.filter((entry) => isStep(entry) || (isMethod && first(entry).low !== 'no'));
}

export function pickItems(entries: Phrase[], parts: Part[], idea: Idea, draft: Draft): Phrase[] {
    const { listing, form } = draft;
    const isIntroduced = (parts.length > 2 ? /[:=–-]/ : /[:=]/).test(parts[0]?.opener.low ?? '');
    const candidates = entries.filter(
        (entry) =>
            kindOfFact(entry, false) !== 'price' ||
            (form === 'list' && !isTag(first(entry), 'price', 'prep', 'det')),
    );
    if (listing === 'story') return entries.filter((entry) => readClause(entry));
    // After a job, "9 floors, 2 radios" gives the size of it.
    if (form === 'routine')
        return parts[0]?.opener.low === '(' || (draft.slots?.role && candidates.every(isCount))
            ? []
            : candidates;
    if (listing === 'steps') return isIntroduced ? candidates : pickSteps(candidates);
    const isPlainList = parts.every(
        (part) => isWord(part.opener, ',', ';', '.', ')') || part === parts[0],
    );
    const isListed = listing
        ? isIntroduced || form !== 'statement'
        : isIntroduced && headsList(idea, draft);
    return isPlainList && isListed ? candidates : [];
}

export function toItem(words: Phrase, { form, slots }: Draft): Item {
    // "What it costs" is a point to make, unless the list is of questions.
    const isAsked =
        form === 'list' &&
        isQuestion(words) &&
        (slots?.unit?.endsWith('question') ||
            (isTag(first(words), 'be', 'modal') && at(words, 1).tag === 'pron'));
    if (isAsked) return { said: `${say(words)}?`, shown: `${say(words)}?`, shape: 'sentence' };
    const item = { said: say(words), shown: sayToCreator(words), ...buildOf(words) };
    const said = form === 'routine' ? asPartOfDay(words) : item.said;
    // "A swim" is no command, and nor is "rust" in a list of things to check.
    const isNoun = said !== item.said || (form === 'list' && words.length === 1);
    return isNoun ? { said, shown: item.shown, object: item.object } : item;
}
