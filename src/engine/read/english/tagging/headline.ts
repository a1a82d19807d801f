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
            : inGroup(opener, 'instructs') &&
              object !== null &&
              (object.head.isPlural || isCue(object.head, 'mass')) &&
              !hasCue(object.core, 'tips', 'mistakes', 'howto', 'picks') &&
              (!opener.sense?.isListed ||
                  ['abstract', 'shop'].includes(opener.sense.kind) ||
                  (opener.sense.kind === 'produce' && object.kind === 'produce') ||
                  at(tokens, object.end).low === 'so');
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

/** Settles words that could be nouns or verbs by what the template expects. */
export function retagFor(template: TemplateId | null, tokens: Phrase): Phrase {
    if (template === 'tutorial') return withOpeningVerb(withOpeningVerb(tokens, 'ing'), 'base');
    if (template === 'comedy') return withHeadlineVerb(withOpeningVerb(tokens, 'ing'));
    if (template === 'product-seeding' || template === null)
        return withOpeningLabel(tokens, template !== null);
    return template === 'twist-drama' ? withHeadlineVerb(withoutWho(withHero(tokens))) : tokens;
}
