import type { Fact, FactKind, Form, Item, Trait } from '../../brief';
import { buildOf } from './build';
import { asPartOfDay } from './dayParts';
import { isDated, kindOfFact, standingAlone } from './facts';
import type { Draft } from './forms/draft';
import { isQuestion } from './forms/question';
import { isOnSale } from './forms/thing';
import type { Idea } from './idea';
import { asSentence, priceFact } from './sentences';
import { findQualifier } from './slots/qualifier';
import { shortAction } from './slots/task';
import { isCommand, isPast, isSpeakers, readClause } from './syntax/clause';
import { isOneOf, nounPhraseAt } from './syntax/nounPhrase';
import { joinParts, type Part } from './syntax/parts';
import { sayToCreator } from './syntax/secondPerson';
import { definite } from './twist';
import {
    at,
    first,
    hasTag,
    inGroup,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    trim,
    type Phrase,
} from './words/token';

/** Everything that an idea says after its first thought. */
export interface Leftovers {
    facts: Fact[];
    items: Item[];
    traits: Trait[];
    /** The user's own question, which is no fact. */
    question?: string;
    /** The words of the plain details. */
    details: Phrase[];
}

export const OFFER_FORMS: Form[] = ['thing', 'service', 'review', 'notice'];

function splitAt(phrase: Phrase, isJoint: (index: number) => boolean): Phrase[] {
    const index = phrase.findIndex(
        (_, place) => place > 0 && place < phrase.length - 1 && isJoint(place),
    );
    if (index < 0) return [phrase];
    return [trim(phrase.slice(0, index)), phrase.slice(index)].filter((half) => half.length > 0);
}

/** Splits at "then", and at the "and" before a list's last entry. */
function entriesOf(parts: Part[], count: number | undefined): Phrase[] {
    const entries = parts.flatMap(({ tokens }) =>
        splitAt(tokens, (index) => at(tokens, index).low === 'then'),
    );
    const final = entries.at(-1) ?? [];
    if (entries.length === count || first(final).tag === 'conj') return entries;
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

/** A shop's brief is a fact to each comma. In prose, a comma may fall inside one remark. */
function remarksOf(parts: Part[], isOffer: boolean): Phrase[] {
    const remarks: Part[] = [];
    for (const part of parts) {
        const earlier = remarks.at(-1);
        if (earlier && !isOffer && continuesRemark(part, earlier))
            remarks.splice(-1, 1, joinParts(earlier, part));
        else remarks.push(part);
    }
    return remarks.flatMap(({ tokens }) =>
        splitAt(tokens, (index) => isOffer && at(tokens, index).low === 'but'),
    );
}

/** A fragment after a comma belongs to the sentence before it. */
function continuesRemark({ tokens, opener }: Part, earlier: Part): boolean {
    if (opener.low !== ',' || hasTag(tokens, 'price')) return false;
    return (
        earlier.tokens.some((token) => token.isFinite) &&
        !readClause(standingAlone(tokens)) &&
        !isCommand(tokens)
    );
}

/** In a day, "3 vans" and "a head torch" are not things that one does. */
function isActivity(entry: Phrase): boolean {
    const words = standingAlone(entry);
    const noun = nounPhraseAt(words);
    const isCount =
        (first(words).tag === 'num' && !isDated(words.slice(0, 1))) ||
        isWord(first(words), 'no', 'one', 'zero');
    return (
        !isCount &&
        !(
            noun?.end === words.length &&
            isOneOf(noun, ['gadget', 'tool', 'bag', 'shoes', 'accessory'])
        )
    );
}

function toFact(phrase: Phrase, draft: Draft, kind: FactKind): Fact {
    const words = standingAlone(phrase);
    const text = say(words);
    if (kind === 'terms') return { kind, text };
    if (kind === 'price') return priceFact(words, draft);
    const said = asSentence(words, draft);
    return { kind, text, ...buildOf(words), ...(said && { said, shape: 'sentence' }) };
}

/** What is said of the thing in the first thought: "hold a pint" is spoken as "they hold a pint". */
function toQuality(words: Phrase, draft: Draft): Fact {
    const verb = first(skip(words, (token) => token.tag === 'adv'));
    if (!verb.isFinite || isVerb(verb, 'past', 'done')) return toFact(words, draft, 'detail');
    const text = say(words);
    const said = `${draft.thing?.head.isPlural ? 'they' : 'it'} ${text}`;
    return { kind: 'detail', text, ...buildOf(words), said, label: said, shape: 'sentence' };
}

/** Words to say or to drop are quoted exactly, down to a closing "but". */
function quotedItems(parts: Part[], { opening }: Idea): Item[] {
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
    return entries.filter((entry) => isStep(entry) || (isMethod && isActivity(entry)));
}

function pickItems(entries: Phrase[], parts: Part[], idea: Idea, draft: Draft): Phrase[] {
    const { listing, form } = draft;
    const isIntroduced = isWord(parts[0]?.opener ?? last([]), ':', '=');
    const candidates = entries.filter(
        (entry) =>
            kindOfFact(entry, false) !== 'price' ||
            (form === 'list' && !isTag(first(entry), 'price', 'prep', 'det')),
    );
    if (listing === 'story') return entries.filter((entry) => readClause(entry));
    if (form === 'routine') return candidates.filter(isActivity);
    if (listing === 'steps') return isIntroduced ? candidates : pickSteps(candidates);
    const isPlainList = parts.every(
        (part) => isWord(part.opener, ',', ';', '.', ')') || part === parts[0],
    );
    const isListed = listing
        ? isIntroduced || form !== 'statement'
        : isIntroduced && headsList(idea, draft);
    return isPlainList && isListed ? candidates : [];
}

function toItem(words: Phrase, { form }: Draft): Item {
    const item = { said: say(words), shown: sayToCreator(words), ...buildOf(words) };
    const said = form === 'routine' ? asPartOfDay(words) : item.said;
    // "A swim" is no command, and nor is "rust" in a list of things to check.
    const isNoun = said !== item.said || (form === 'list' && words.length === 1);
    return isNoun ? { said, shown: item.shown, object: item.object } : item;
}

export function sortLeftovers(idea: Idea, draft: Draft): Leftovers {
    const later = draft.rest ?? idea.rest;
    if (draft.traits?.includes('list:phrases') && later.length > 1)
        return { facts: [], details: [], traits: [], items: quotedItems(later, idea) };
    const asked =
        draft.form === 'list'
            ? []
            : later.filter(
                  ({ tokens, closer }) =>
                      closer.low === '?' ||
                      (isQuestion(tokens) &&
                          !isNegative(first(tokens)) &&
                          (first(tokens).tag === 'wh' || at(tokens, 1).tag === 'pron')),
              );
    const parts = later.filter((part) => !asked.includes(part));
    const isOffer = OFFER_FORMS.includes(draft.form) || draft.traits?.includes('owner') === true;
    const entries =
        draft.listing === 'story' ? happeningsOf(parts, idea) : entriesOf(parts, draft.count);
    const picked = pickItems(entries, parts, idea, draft);
    const items = picked.length >= 2 ? picked : [];
    const isSorted = items.length > 0 || draft.listing === 'story';
    const remarks = isSorted
        ? entries.filter((entry) => !items.includes(entry))
        : remarksOf(parts, isOffer);
    // With no heading before them, the first thought is the first step.
    const opensSteps =
        isCommand(idea.main) && (parts[0]?.opener.low === ',' || first(idea.opening).low === '1');
    const isFirstItem = draft.listing === 'story' || (draft.listing === 'steps' && opensSteps);
    const told = items.length > 0 && isFirstItem ? [draft.premise ?? idea.main, ...items] : items;
    const qualifier = draft.details
        ? null
        : findQualifier(idea, draft, shortAction(draft.task ?? []));
    const phrases = [...(qualifier ? [qualifier] : []), ...(draft.details ?? []), ...remarks];
    const kindOf = (phrase: Phrase): FactKind =>
        phrase === qualifier ? 'detail' : kindOfFact(phrase, isOffer);
    return {
        question: asked[0] && say(standingAlone(asked[0].tokens)),
        details: phrases.filter((phrase) => kindOf(phrase) === 'detail'),
        facts: [
            ...phrases.map((phrase) =>
                phrase === qualifier
                    ? toQuality(phrase, draft)
                    : toFact(phrase, draft, kindOf(phrase)),
            ),
            ...idea.fields.facts,
        ],
        items: told.map((item) => toItem(standingAlone(item), draft)),
        traits:
            items.length > 0 && draft.listing && draft.listing !== 'points' ? [draft.listing] : [],
    };
}
