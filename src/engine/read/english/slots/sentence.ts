import type { Fact, Form } from '../../../brief';
import { mentions } from '../../../overlap';
import type { Draft } from '../forms/draft';
import { OFFER_FORMS } from '../leftovers';
import { isCommand, readClause } from '../syntax/clause';
import { nounPhraseAt } from '../syntax/nounPhrase';
import { first, hasCue, isCue, isVerb, isWord, say, type Phrase } from '../words/token';
import { thingSlots, withArticle } from './thing';

const LONGEST_SENTENCE = 110;
const MOST_FRAGMENTS = 2;
/** These are under way in the video. Other forms only talk about their activity. */
const DONE_ON_CAMERA: Form[] = ['change', 'routine', 'howto', 'review', 'experiment'];

/** "Tiny cafe by the pier" gives "this is the tiny cafe by the pier". */
function presented(premise: Phrase, { form, thing }: Draft): string | undefined {
    const lead = nounPhraseAt(premise);
    if (!lead) return undefined;
    const opener = lead.head.isPlural && !lead.head.isName ? 'these are' : 'this is';
    const isDetermined = lead.determiner.length > 0 || (lead.head.isName && first(premise).isName);
    if (form === 'routine') {
        if (isDetermined) return `${opener} ${say(premise)}`;
        if (isWord(first(premise), 'day', 'week', 'night', 'morning') && lead.end === 1)
            return `${opener} ${withArticle(say(premise))}`;
        return isCue(lead.head, 'stint', 'routine') ? `${opener} my ${say(premise)}` : undefined;
    }
    const takesArticle = isDetermined || thingSlots(lead)['thing.the']?.startsWith('the ');
    const isItsName =
        takesArticle &&
        lead.kind !== 'abstract' &&
        OFFER_FORMS.includes(form) &&
        lead.head === thing?.head &&
        !isWord(first(premise), 'this', 'these', 'that') &&
        !hasCue(premise, 'review', 'verdict');
    return isItsName ? `${opener} ${isDetermined ? '' : 'the '}${say(premise)}` : undefined;
}

function asWholeSentence(premise: Phrase, draft: Draft): string | undefined {
    const { form } = draft;
    const [opener, words] = [first(premise), say(premise)];
    if (form === 'list' || form === 'situation' || form === 'whatif' || form === 'comparison')
        return undefined;
    if (isWord(opener, 'how', 'what', 'why', 'where')) return `here's ${words}`;
    if (readClause(premise)) return words;
    if (isCommand(premise))
        return form === 'howto' && opener.tag === 'verb' ? `here's how to ${words}` : words;
    if (isVerb(opener, 'ing'))
        return `${DONE_ON_CAMERA.includes(form) ? "I'm" : "let's talk about"} ${words}`;
    return presented(premise, draft);
}

/** The idea's first thought as something to say, with none of its words lost. */
export function openingSentence(
    premise: Phrase,
    mark: string,
    draft: Draft,
    facts: Fact[],
): string | undefined {
    if (mark) return say(premise) + mark;
    const whole = asWholeSentence(premise, draft);
    if (!whole || whole.length > LONGEST_SENTENCE) return undefined;
    const details = facts.filter(({ kind }) => kind === 'detail');
    if (OFFER_FORMS.includes(draft.form)) {
        // A selling point gets a scene of its own.
        const holdsPoint = details.some(({ text }) => mentions(whole, text));
        if (!holdsPoint || !draft.thing || draft.form === 'notice') return whole;
        const opener = draft.thing.head.isPlural ? 'these are' : 'this is';
        return `${opener} ${thingSlots(draft.thing)['thing.the']}`;
    }
    // A fragment makes sense only after the words that it followed.
    const fragments = details.filter(({ shape, text }) => !shape && !mentions(whole, text));
    return [whole, ...fragments.slice(0, MOST_FRAGMENTS).map(({ text }) => text)].join(', ');
}
