import type { TemplateId } from '@/domain/options';

import { isDated } from '../facts';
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
import { withOpeningVerb, withTaughtVerb } from './commands';
import { withOpeningActivity, withOpeningState } from './openings';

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
                (subject.kind === 'software' && subject.determiner.length > 0) ||
                (subject.determiner.length > 0 &&
                    next.low === 'at' &&
                    isDated(tokens.slice(index + 2, index + 3))) ||
                ((!token.sense?.isListed || token.low === 'works') &&
                    (isOneOf(subject, ['pet', 'gadget', 'appliance']) ||
                        subject.determiner.length > 0 ||
                        isTag(next, 'prep', 'adv')))) &&
            (!isCue(token, 'tips', 'mistakes', 'types') || next.low === 'flat') &&
            !isTag(next, 'edge', 'mark', 'wh', 'conj') &&
            next.low !== 'of'
        );
    });
    return tokens.map((token) =>
        token === verb ? { ...token, tag: 'verb', isFinite: true } : token,
    );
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
    if (at(lead, 1).low === 'for' && opener.sense?.isListed && hasTag(later, 'price'))
        return [{ ...opener, tag: 'noun', isFinite: false }, ...tokens.slice(1)];
    const isBrief =
        goods?.determiner.length === 0 &&
        ((isSold && goods.end === lead.length && goods.head.isPlural) ||
            hasTag(later, 'price') ||
            hasCue(later, 'terms', 'currency'));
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

const UNMET_PEOPLE = ['date', 'match', 'santa', 'ghost', 'admirer', 'pal', 'caller', 'donor'];

/** Whoever opens a story as "a clock winder finds…" is a person, listed or not. */
function withHero(tokens: Phrase): Phrase {
    const hero = nounPhraseAt(tokens);
    const isAgent = hero?.kind === 'unknown' && /..(?:er|or|ist|ian|man)$/.test(hero.head.low);
    const next = at(tokens, hero?.end ?? 0);
    const acts = isAgent && next.meaning !== undefined && next.meaning !== 'fails';
    const isUnmet = hero !== null && isWord(hero.head, ...UNMET_PEOPLE) && next.tag === 'be';
    if (!hero || !(acts || isUnmet)) return tokens;
    return tokens.map((token) =>
        token === hero.head
            ? { ...token, sense: { kind: 'person', cast: 'stranger', isListed: false } }
            : token,
    );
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
    const product = isWord(first(tokens), 'our', 'this', 'my') ? nounPhraseAt(tokens) : null;
    if (!product) return tokens;
    const { head, end } = product;
    const acts =
        head.verb?.form === 's' &&
        !head.isInCompound &&
        at(tokens, end - 2).sense?.isListed &&
        (isWord(at(tokens, end), 'onto', 'into', 'round', 'around') ||
            !head.sense ||
            (at(tokens, end).tag === 'prep' && hasWord(tokens, 'so') && !readClause(tokens)));
    if (acts)
        return tokens.map((token) =>
            token === head ? { ...token, tag: 'verb', isFinite: true } : token,
        );
    const isProgram = at(tokens, 1).sense?.kind === 'software' && !at(tokens, 1).isName;
    const isNamed =
        first(tokens).low === 'my' ||
        (head.isPlural && isWord(at(tokens, end), 'for', 'with', 'from', 'in'));
    return isNamed && !isProgram ? tokens : withHeadlineVerb(tokens);
}

/** Settles words that could be nouns or verbs by what the template expects. */
export function retagFor(template: TemplateId | null, typed: Phrase): Phrase {
    const tokens = withTaughtVerb(typed);
    if (template === 'tutorial') return withOpeningVerb(withOpeningVerb(tokens, 'ing'), 'base');
    if (template === 'comedy') return withHeadlineVerb(withOpeningVerb(tokens, 'ing'));
    if (template === 'before-after') return withOpeningState(tokens);
    if (template === null)
        return at(tokens, 2).low === 'without'
            ? withOpeningVerb(tokens, 'base')
            : withOpeningLabel(
                  withLaunchVerb(hasTag(tokens, 'price') ? withOpeningActivity(tokens) : tokens),
                  false,
              );
    if (template === 'product-seeding')
        return withOpeningLabel(withProductVerb(withLaunchVerb(withOpeningActivity(tokens))), true);
    return template === 'twist-drama' ? withHeadlineVerb(withoutWho(withHero(tokens))) : tokens;
}
