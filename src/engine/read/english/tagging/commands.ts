import { nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    inGroup,
    isCue,
    isTag,
    isWord,
    makeToken,
    say,
    type Phrase,
    type Verb,
} from '../words/token';

const VERB_LEAD = /\bhow (?:to|(?:do|can) (?:I|you))$|^don't$/;

/** "Fix screen flicker", "budget on a low wage". */
function opensWork(tokens: Phrase): boolean {
    const opener = first(tokens);
    if (hasCue(tokens.slice(1, 3), 'tips', 'mistakes', 'howto')) return false;
    const isAbstract = (opener.sense?.kind ?? 'abstract') === 'abstract';
    return (
        opener.meaning === 'fixes' ||
        (/[%$£]/.test(at(tokens, 1).low) && isAbstract) ||
        (inGroup(opener, 'instructs') &&
            isAbstract &&
            isWord(at(tokens, 1), 'on', 'with', 'without', 'like'))
    );
}

/** In a tutorial "label freezer bags" is a command, and in a sketch "jogging" is something done. */
export function withOpeningVerb(tokens: Phrase, form: 'base' | 'ing'): Phrase {
    const opener = first(tokens);
    const object = nounPhraseAt(tokens, 1);
    const acts =
        form === 'ing'
            ? !isTag(at(tokens, 1), 'noun', 'conj') &&
              !isWord(at(tokens, 1), 'vs', 'of') &&
              !isCue(opener, 'celebration', 'time') &&
              !tokens.some((token) => token.isFinite)
            : opensWork(tokens) ||
              (inGroup(opener, 'instructs') &&
                  object !== null &&
                  (object.head.isPlural || isCue(object.head, 'mass')) &&
                  !hasCue(object.core, 'tips', 'mistakes', 'howto', 'picks') &&
                  (!opener.sense?.isListed ||
                      at(tokens, 1).tag === 'adj' ||
                      ['abstract', 'shop'].includes(opener.sense.kind) ||
                      (/produce|plant/.test(opener.sense.kind) && object.kind === 'produce') ||
                      at(tokens, object.end).low === 'so'));
    if (
        (opener.tag !== 'noun' && opener.low !== 'clean') ||
        opener.verb?.form !== form ||
        opener.isInCompound ||
        opener.isName ||
        !acts
    )
        return tokens;
    return [{ ...opener, tag: 'verb', isFinite: form === 'base' }, ...tokens.slice(1)];
}

/** Whatever follows "how to" or "don't", or opens with "your" after it, is a verb, listed or not. */
export function withTaughtVerb(tokens: Phrase): Phrase {
    const index = tokens.findIndex((token, place) => {
        const lead = say(tokens.slice(Math.max(0, place - 3), place));
        const isPlain = !token.isPlural && !token.isCued && !token.isName;
        if (/^(?:always|never|)$/.test(lead))
            return at(tokens, place + 1).low === 'your'
                ? isPlain
                : /^back up (?:your|my|an?|the)$/.test(say(tokens.slice(0, 3)));
        return VERB_LEAD.test(lead);
    });
    const word = at(tokens, index);
    if (!isTag(word, 'noun', 'adj') && word.low !== 'back') return tokens;
    const next = at(tokens, index + 1);
    const isPair = next.nounLength === 2 || (!word.verb && next.verb?.form === 'base');
    const [stem, head] = isPair ? [`${word.text} `, next] : ['', word];
    const ing = stem + (head.verb?.ing ?? `${head.low.replace(/([^aeiou])e$/, '$1')}ing`);
    const verb: Verb = {
        base: stem + head.low,
        form: 'base',
        ing,
        mayBePast: false,
        groups: ['instructs'],
    };
    const taught = { ...makeToken(verb.base, 'verb'), verb };
    return [...tokens.slice(0, index), taught, ...tokens.slice(index + (isPair ? 2 : 1))];
}
