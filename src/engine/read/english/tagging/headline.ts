import type { TemplateId } from '@/domain/options';

import { readClause } from '../syntax/clause';
import { isAnimate, isOneOf, nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isTag,
    isVerb,
    isWord,
    makeToken,
    say,
    until,
    type Phrase,
    type Verb,
} from '../words/token';

/** In a story, "clown books wrong party" is something that happens, not a pile of nouns. */
function withHeadlineVerb(tokens: Phrase): Phrase {
    const headline = until(tokens, (token) => isTag(token, 'mark', 'wh', 'sub', 'to', 'conj'));
    if (
        hasTag(headline, 'verb', 'be', 'modal') ||
        hasWord(headline, 'vs') ||
        first(headline).tag === 'num'
    )
        return tokens;
    const verb = headline.find((token, index) => {
        const [subject, next] = [nounPhraseAt(headline.slice(0, index)), at(tokens, index + 1)];
        if (subject?.end !== index || token.isName || token.isInCompound) return false;
        return (
            token.verb?.form === (subject.head.isPlural ? 'base' : 's') &&
            (subject.kind === 'person' ||
                (!token.sense?.isListed &&
                    (isOneOf(subject, ['pet', 'gadget', 'appliance']) ||
                        subject.determiner.length > 0 ||
                        isTag(next, 'prep', 'adv')))) &&
            !isCue(token, 'tips', 'mistakes', 'types') &&
            !isTag(next, 'edge', 'mark', 'wh', 'conj') &&
            next.low !== 'of'
        );
    });
    return tokens.map((token) =>
        token === verb ? { ...token, tag: 'verb', isFinite: true } : token,
    );
}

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
function withOpeningVerb(tokens: Phrase, form: 'base' | 'ing'): Phrase {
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
                      (opener.sense.kind === 'produce' && object.kind === 'produce') ||
                      at(tokens, object.end).low === 'so'));
    if (
        opener.tag !== 'noun' ||
        opener.verb?.form !== form ||
        opener.isInCompound ||
        opener.isName ||
        !acts
    )
        return tokens;
    return [{ ...opener, tag: 'verb', isFinite: form === 'base' }, ...tokens.slice(1)];
}

/** In a shop's brief, "knit scarves, $20" names the goods and tells nobody to knit. */
function withOpeningLabel(tokens: Phrase, isSold: boolean): Phrase {
    const opener = first(tokens);
    const mayDescribe = isVerb(opener, 'past', 'done')
        ? isSold
        : isVerb(opener, 'base') && opener.classes.includes('n');
    if (!mayDescribe || inGroup(opener, 'urges')) return tokens;
    const lead = until(tokens, (token) => token.tag === 'mark');
    const size = isTag(at(lead, 1), 'particle') || isWord(at(lead, 1), 'on', 'in') ? 2 : 1;
    const goods = nounPhraseAt(lead, size);
    const later = tokens.slice(lead.length);
    const isBrief =
        goods?.determiner.length === 0 &&
        (hasTag(later, 'price') || hasCue(later, 'terms', 'currency'));
    const label = makeToken(say(lead.slice(0, size)).replace(' ', '-'), 'adj');
    return isBrief ? [label, ...tokens.slice(size)] : tokens;
}

/** "A tailor who sews at night" tells what "a tailor sews at night" does. */
function withoutWho(tokens: Phrase): Phrase {
    const hero = nounPhraseAt(tokens);
    const isIntroduced =
        hero !== null &&
        isAnimate(hero) &&
        !hasWord(hero.determiner, 'the') &&
        at(tokens, hero.end).low === 'who' &&
        at(tokens, hero.end + 1).isFinite &&
        !readClause(until(tokens, (token) => token.tag === 'mark' || token.low === 'but'));
    return isIntroduced ? tokens.filter((_, index) => index !== hero.end) : tokens;
}

/** Whoever opens a story as "a clock winder finds…" is a person, listed or not. */
function withHero(tokens: Phrase): Phrase {
    const hero = nounPhraseAt(tokens);
    const isAgent = hero?.kind === 'unknown' && /..(?:er|or|ist|ian|man)$/.test(hero.head.low);
    if (!isAgent || !at(tokens, hero.end).meaning || at(tokens, hero.end).meaning === 'fails')
        return tokens;
    return tokens.map((token) =>
        token === hero.head
            ? { ...token, sense: { kind: 'person', cast: 'stranger', isListed: false } }
            : token,
    );
}

/** Whatever follows "how to" or "how do I" is a verb, listed or not. */
function withTaughtVerb(tokens: Phrase): Phrase {
    const index = tokens.findIndex(
        (token, place) =>
            (at(tokens, place - 2).low === 'how' && at(tokens, place - 1).tag === 'to') ||
            (at(tokens, place - 3).low === 'how' &&
                isWord(at(tokens, place - 2), 'do', 'can') &&
                isWord(at(tokens, place - 1), 'i', 'you')) ||
            (place === 0 &&
                token.low === 'back' &&
                at(tokens, 1).low === 'up' &&
                isTag(at(tokens, 2), 'det', 'poss')),
    );
    const word = at(tokens, index);
    if (!isTag(word, 'noun', 'adj') && word.low !== 'back') return tokens;
    const next = at(tokens, index + 1);
    const isPair = next.nounLength === 2 || (!word.verb && next.verb?.form === 'base');
    const [stem, head] = isPair ? [`${word.text} `, next] : ['', word];
    const verb: Verb = {
        base: stem + head.low,
        form: 'base',
        ing: stem + (head.verb?.ing ?? `${head.low.replace(/([^aeiou])e$/, '$1')}ing`),
        mayBePast: false,
        groups: ['instructs'],
    };
    return [
        ...tokens.slice(0, index),
        { ...makeToken(verb.base, 'verb'), verb },
        ...tokens.slice(index + (isPair ? 2 : 1)),
    ];
}

/** In "the album lands Friday", the word before the date is what the product does. */
function withLaunchVerb(tokens: Phrase): Phrase {
    const index = tokens.findIndex(
        (token, place) =>
            token.verb?.form === (at(tokens, place - 1).isPlural ? 'base' : 's') &&
            !token.isInCompound &&
            inGroup(token, 'launches') &&
            isTag(at(tokens, place - 1), 'noun', 'adj') &&
            at(tokens, place - 1).classes.includes('n') &&
            (isCue(at(tokens, place + 1), 'day') ||
                isWord(at(tokens, place + 1), 'this', 'next', 'on', 'at', 'soon')),
    );
    if (index < 0) return tokens;
    return [
        ...tokens.slice(0, index - 1),
        { ...at(tokens, index - 1), tag: 'noun' },
        { ...at(tokens, index), tag: 'verb', isFinite: true },
        ...tokens.slice(index + 1),
    ];
}

/** "Our camp stool packs small" says what it does, where "our oak covers for radiators" names it. */
function withProductVerb(tokens: Phrase): Phrase {
    const product = isWord(first(tokens), 'our', 'this') ? nounPhraseAt(tokens) : null;
    const isNamed =
        product?.head.isPlural && isWord(at(tokens, product.end), 'for', 'with', 'from', 'in');
    return product && !isNamed ? withHeadlineVerb(tokens) : tokens;
}

/** "Rowing for beginners, $10" offers an activity, and nobody in it rows. */
function withOpeningActivity(tokens: Phrase): Phrase {
    const opener = first(tokens);
    const isOffered =
        isVerb(opener, 'ing') &&
        ['skill', 'service'].includes(opener.sense?.kind ?? '') &&
        at(tokens, 1).tag === 'prep';
    return isOffered ? [{ ...opener, tag: 'noun' }, ...tokens.slice(1)] : tokens;
}

/** Settles words that could be nouns or verbs by what the template expects. */
export function retagFor(template: TemplateId | null, typed: Phrase): Phrase {
    const tokens = withTaughtVerb(typed);
    if (template === 'tutorial') return withOpeningVerb(withOpeningVerb(tokens, 'ing'), 'base');
    if (template === 'comedy') return withHeadlineVerb(withOpeningVerb(tokens, 'ing'));
    if (template === null)
        return at(tokens, 2).low === 'without'
            ? withOpeningVerb(tokens, 'base')
            : withOpeningLabel(withLaunchVerb(tokens), false);
    if (template === 'product-seeding')
        return withOpeningLabel(withProductVerb(withLaunchVerb(withOpeningActivity(tokens))), true);
    return template === 'twist-drama' ? withHeadlineVerb(withoutWho(withHero(tokens))) : tokens;
}
