import { factsOfKind, type Fact, type Form } from '../../../brief';
import { mentions } from '../../../overlap';
import { OFFER_FORMS, type Draft } from '../forms/draft';
import { sharedAction } from '../forms/routine';
import { isOnSale } from '../forms/thing';
import type { Idea } from '../idea';
import { isCommand, readClause } from '../syntax/clause';
import { nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasWord,
    isCue,
    isVerb,
    isWord,
    last,
    say,
    type Phrase,
} from '../words/token';
import { keepsAngle } from './qualifier';
import { durationAt } from './span';
import { inflect, withoutInvitation } from './task';
import { thingSlots, withArticle } from './thing';

const LONGEST_SENTENCE = 110;
/** These are under way in the video. Other forms only talk about their activity. */
const DONE_ON_CAMERA: Form[] = ['change', 'routine', 'howto', 'review', 'experiment'];

/** A day's heading, as whoever lives it would say it. */
function presentedDay(premise: Phrase, lead: NounPhrase, opener: string): string | undefined {
    const words = say(premise);
    if (lead.determiner.length > 0) return `${opener} ${words}`;
    if (isWord(first(premise), 'day', 'week', 'weekend', 'night', 'morning') && lead.end === 1)
        return `${opener} ${withArticle(words)}`;
    if (isCue(lead.head, 'stint', 'routine') || hasCue(lead.core, 'celebration'))
        return `${opener} my ${words}`;
    if (isWord(lead.head, 'season', 'time')) return `it's ${words}`;
    const isTimed =
        first(premise).tag === 'num' &&
        !lead.head.isPlural &&
        lead.kind !== 'person' &&
        (/[ap]m$/.test(first(premise).low) || isCue(at(premise, 1), 'unit'));
    return isTimed ? `I've got ${withArticle(words)}` : undefined;
}

/** "Open the shop with me" gives "I'm opening the shop". A day cannot just be spent. */
function underWay(idea: Idea): string | undefined {
    const action = withoutInvitation(sharedAction(idea));
    const isWhole =
        isVerb(first(action), 'base') &&
        !isWord(first(action), 'spend', 'join', 'follow', 'come', 'watch');
    return isWhole && !hasWord(action, 'me', 'us')
        ? `I'm ${say(inflect(action, 'ing'))}`
        : undefined;
}

/** "Tiny cafe by the pier" gives "this is the tiny cafe by the pier". */
function presented(premise: Phrase, idea: Idea, { form, thing }: Draft): string | undefined {
    const lead = nounPhraseAt(premise);
    if (!lead || premise.length === 1 || (first(premise).tag === 'num' && durationAt(premise, 0)))
        return undefined;
    const opener = lead.head.isPlural && !lead.head.isName ? 'these are' : 'this is';
    if (form === 'routine') return presentedDay(premise, lead, opener);
    if (form === 'change') {
        if (hasWord(lead.determiner, 'my', 'our')) return `${opener} ${say(premise)}`;
        const isNamedJob =
            lead.determiner.length === 0 && hasCue(premise, 'change') && !first(premise).isName;
        return isNamedJob && !hasWord(premise, 'to', 'into', 'and', 'vs')
            ? `this is the ${say(premise)}`
            : undefined;
    }
    if (
        isCue(lead.head, 'howto', 'tips') &&
        !lead.head.isPlural &&
        ['howto', 'statement'].includes(form)
    )
        return `here's ${lead.determiner.length > 0 ? say(premise) : withArticle(say(premise))}`;
    // Any heading can be talked about, once it has its article.
    if (
        form === 'statement' ||
        (form === 'thing' &&
            idea.template === 'talking-head' &&
            lead.kind === 'abstract' &&
            lead.end < premise.length)
    )
        return lead.determiner.length > 0 || lead.head.isPlural
            ? `let's talk about ${say(premise)}`
            : undefined;
    const isDetermined = lead.determiner.length > 0 || (lead.head.isName && first(premise).isName);
    const isShown = form === 'review' || keepsAngle(idea) || isOnSale(idea);
    const isItsName =
        (isDetermined || thingSlots(lead)['thing.the']?.startsWith('the ')) &&
        lead.kind !== 'abstract' &&
        first(premise).low !== 'first' &&
        lead.head.verb?.form !== 'ing' &&
        OFFER_FORMS.includes(form) &&
        lead.head === thing?.head &&
        !isWord(first(premise), 'this', 'these', 'that') &&
        !hasCue(premise, 'review', 'verdict');
    return isShown && isItsName
        ? `${opener} ${isDetermined ? '' : 'the '}${say(premise)}`
        : undefined;
}

function asWholeSentence(premise: Phrase, idea: Idea, draft: Draft): string | undefined {
    const { form } = draft;
    const [opener, words] = [first(premise), say(premise)];
    if (form === 'list' || form === 'situation' || form === 'whatif' || form === 'comparison')
        return undefined;
    if (isWord(opener, 'how', 'what', 'why', 'where')) return `here's ${words}`;
    if (readClause(premise)) return words;
    const doing =
        form === 'routine' &&
        premise === idea.main &&
        hasCue(premise, 'routine') &&
        draft.task?.length
            ? underWay(idea)
            : undefined;
    if (doing) return doing;
    if (isCommand(premise))
        return form === 'howto' && opener.tag === 'verb' ? `here's how to ${words}` : words;
    const isDone =
        DONE_ON_CAMERA.includes(form) || isWord(opener, 'reacting', 'answering', 'replying');
    if (isVerb(opener, 'ing') && !isWord(last(premise), 'diaries', 'vlog'))
        return `${isDone ? "I'm" : "let's talk about"} ${words}`;
    if (opener.low === 'being' && form === 'statement') return `let's talk about ${words}`;
    // The reader supplied the verb for "crispy tofu", and the premise is its object.
    const task = form === 'howto' ? (draft.task ?? []) : [];
    if (
        task.includes(opener) &&
        task.length > 1 &&
        first(task) !== opener &&
        first(task).low !== 'master' &&
        !hasCue(premise, 'howto')
    )
        return `here's how to ${say(task.slice(0, task.indexOf(opener)))} ${words}`;
    return presented(premise, idea, draft);
}

/** The idea's first thought as something to say, with none of its words lost. */
export function openingSentence(
    idea: Idea,
    premise: Phrase,
    mark: string,
    draft: Draft,
    facts: Fact[],
): string | undefined {
    if (mark) return say(premise) + mark;
    const whole = asWholeSentence(premise, idea, draft);
    if (!whole || whole.length > LONGEST_SENTENCE) return undefined;
    const details = factsOfKind('detail', facts);
    if (OFFER_FORMS.includes(draft.form)) {
        // A selling point gets a scene of its own.
        const holdsPoint = details.some(({ text }) => mentions(whole, text));
        if (!holdsPoint || !draft.thing || draft.form === 'notice') return whole;
        const opener = draft.thing.head.isPlural ? 'these are' : 'this is';
        return `${opener} ${thingSlots(draft.thing)['thing.the']}`;
    }
    // A fragment makes sense only after the words that it followed.
    const [next] = idea.rest;
    const sequel = details.find(
        ({ shape, text }) => !shape && next?.opener.low === ',' && text === say(next.tokens),
    );
    return sequel && !mentions(whole, sequel.text) ? `${whole}, ${sequel.text}` : whole;
}
