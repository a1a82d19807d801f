import type { Fact, FactKind, Form, Item, Trait } from '../../brief';
import { buildOf } from './build';
import { isDated, kindOfFact, praises, standingAlone } from './facts';
import { OFFER_FORMS, type Draft } from './forms/draft';
import { isQuestion } from './forms/question';
import type { Idea } from './idea';
import {
    examplesIn,
    happeningsOf,
    listEntries,
    pickItems,
    quotedItems,
    splitAt,
    toItem,
} from './items';
import { priceFact } from './prices';
import { isCallToAct } from './said/arrangements';
import { asSentence } from './said/sentences';
import { findQualifier } from './slots/qualifier';
import { shortAction } from './slots/task';
import { subtitlesIn } from './subtitles';
import { isCommand, readClause } from './syntax/clause';
import { joinParts, type Part } from './syntax/parts';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isCue,
    isNegative,
    isTag,
    last,
    say,
    skip,
    type Phrase,
} from './words/token';

/** Everything that an idea says after its first thought. */
interface Leftovers {
    facts: Fact[];
    items: Item[];
    traits: Trait[];
    /** The user's own question, which is no fact. */
    question?: string;
    /** The words of the plain details. */
    details: Phrase[];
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
    // "Slow but lovely" is one verdict, and "great view but no shade" is two.
    const endsRemark = (tokens: Phrase, index: number): boolean =>
        at(tokens, index).low === 'but' ||
        (at(tokens, index).low === 'and' &&
            hasTag(tokens.slice(0, index), 'price') &&
            isCue(at(tokens, index + 1), 'drawback'));
    return remarks.flatMap(({ tokens }) =>
        splitAt(
            tokens,
            (index) => isOffer && index > 1 && tokens.length > 4 && endsRemark(tokens, index),
        ),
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

/** "Budget makeover" and "full guide" have settled the form, and have nothing left to say. */
function namesGenre({ tokens, opener, closer }: Part, form: Form, isOffer: boolean): boolean {
    const isSeries =
        opener.low === '|' && tokens.every((token) => isTag(token, 'noun', 'adj', 'prep'));
    if (isSeries && ['statement', 'event', 'list', 'question'].includes(form))
        return closer.low !== ',';
    if (form === 'howto' && tokens.length === 1 && first(tokens).verb?.form === 'base')
        return false;
    // "Silly but sweet" is a tone, unless it is said of something on offer.
    if (tokens.every((token) => isCue(token, 'tone') || isTag(token, 'conj', 'adv')))
        return !isOffer && hasCue(tokens, 'tone');
    const isLabel =
        tokens.length <= 4 &&
        !hasTag(tokens.slice(0, -1), 'num', 'pron') &&
        !hasTag(tokens, 'price') &&
        closer.low !== ',';
    return (
        isLabel &&
        hasCue(tokens, 'change', 'howto', 'routine', 'review') &&
        (opener.low !== ',' || first(tokens).cues.change === tokens.length)
    );
}

/** In "hostel review: great beds, traffic all night", what follows the praise is the catch. */
function catchIn(remarks: Phrase[], { main, hint, rest }: Idea): Phrase | undefined {
    const isWeighed = hint === 'review' || hasCue(main, 'review') || rest[0]?.opener.low === ':';
    const views = remarks.filter(
        (remark) => !['price', 'terms'].includes(kindOfFact(remark, true)),
    );
    const final = views.pop() ?? [];
    const isMixed =
        views.length > 0 &&
        views.every((view) => praises(view) || hasWord(view, 'huge', 'big')) &&
        !praises(final);
    const isVerdict =
        hasWord(final, 'would', 'again', 'back', 'included', 'free') ||
        final.some((token) => /\d\/\d/.test(token.low));
    return isWeighed && isMixed && final.length > 2 && !isVerdict ? final : undefined;
}

function toFact(phrase: Phrase, draft: Draft, kind: FactKind): Fact {
    const isBenefit =
        draft.form === 'thing' && first(phrase).low === 'so' && readClause(phrase.slice(1));
    const words = standingAlone(isBenefit ? phrase.slice(1) : phrase);
    const text = say(words);
    if (kind === 'subtitle') return { kind, text };
    if (kind === 'price') return priceFact(words, draft);
    const said = asSentence(words, draft, kind);
    if (kind === 'terms') return { kind, text, ...(said && { said }) };
    const shape = isCallToAct(words) ? 'command' : 'sentence';
    return { kind, text, ...buildOf(words), ...(said && { said, shape }) };
}

/** What is said of the thing in the first thought: "hold a pint" is spoken as "they hold a pint". */
function toQuality(words: Phrase, draft: Draft): Fact {
    const verb = first(skip(words, (token) => token.tag === 'adv'));
    if (!verb.isFinite) return toFact(words, draft, 'detail');
    const text = say(words);
    const said = `${draft.thing?.head.isPlural ? 'they' : 'it'} ${text}`;
    return { kind: 'detail', text, ...buildOf(words), said, label: said, shape: 'sentence' };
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
    const isOffer = OFFER_FORMS.includes(draft.form) || draft.traits?.includes('owner') === true;
    const parts = later.filter(
        (part) => !asked.includes(part) && !namesGenre(part, draft.form, isOffer),
    );
    const examples =
        draft.listing === 'story' || draft.traits?.includes('owner') ? [] : examplesIn(parts, idea);
    const entries =
        draft.listing === 'story' ? happeningsOf(parts, idea) : listEntries(parts, draft.count);
    const picked = examples.length > 0 ? examples : pickItems(entries, parts, idea, draft);
    const subtitles = subtitlesIn(parts);
    const isHeadings =
        draft.form === 'routine' && picked.some((item) => subtitles.includes(first(item)));
    const items = picked.length >= 2 && !isHeadings ? picked : [];
    const isSorted = items.length > 0 || draft.listing === 'story';
    const remarks = isSorted
        ? entries.filter((entry) => !items.some((item) => entry.includes(last(item))))
        : remarksOf(parts, isOffer);
    // With no heading before them, the first thought is the first step.
    const opensSteps =
        isCommand(idea.main) &&
        ((parts[0]?.opener.low === ',' && !hasWord(idea.main, 'a', 'an', 'your')) ||
            first(idea.opening).low === '1');
    const isFirstItem = draft.listing === 'story' || (draft.listing === 'steps' && opensSteps);
    const told = items.length > 0 && isFirstItem ? [draft.premise ?? idea.main, ...items] : items;
    const qualifier = draft.details
        ? null
        : findQualifier(idea, draft, shortAction(draft.task ?? []));
    const phrases = [...(qualifier ? [qualifier] : []), ...(draft.details ?? []), ...remarks];
    const snag = draft.form === 'review' ? catchIn(remarks, idea) : undefined;
    const kindOf = (phrase: Phrase): FactKind => {
        if (phrase === qualifier) return 'detail';
        const kind = phrase === snag ? 'drawback' : kindOfFact(phrase, isOffer);
        if (kind === 'detail' && subtitles.includes(first(phrase))) return 'subtitle';
        // To a reviewer, "free coffee" is part of what the place is like.
        if (kind === 'terms' && draft.form === 'review' && first(phrase).low === 'free')
            return 'detail';
        if (
            draft.form === 'review' &&
            phrase.length > 1 &&
            last(phrase).low === 'closed' &&
            !isDated(phrase)
        )
            return 'drawback';
        // Whoever sells a cabin with "no wifi" is proud of it.
        const isSelling =
            draft.form !== 'review' &&
            (first(phrase).low === 'no' ||
                hasWord(idea.main, 'our', 'we') ||
                draft.traits?.includes('owner'));
        return kind === 'drawback' && isSelling ? 'detail' : kind;
    };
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
