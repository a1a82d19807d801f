import type { Draft } from '../forms/draft';
import { readHowTo } from '../forms/howto';
import { isOnSale } from '../forms/thing';
import type { Idea } from '../idea';
import { findTool } from '../slots/setting';
import { articleFor, lacksArticle } from '../slots/thing';
import { isOneOf, nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import { first, hasCue, hasWord, isCue } from '../words/token';

/** What one is taught to do with a thing. Null when that could be anything. */
function verbFor(noun: NounPhrase): string | null {
    if (isCue(noun.head, 'played')) return 'play';
    if (
        ['photo', 'picture', 'pic', 'selfie', 'headshot', 'screenshot', 'note'].includes(
            noun.head.singular,
        )
    )
        return 'take';
    if (hasWord(noun.core.slice(0, -1), 'watercolor', 'watercolour', 'gouache')) return 'paint';
    if (isCue(noun.head, 'written')) return 'write';
    if (noun.head.singular === 'knot') return 'tie';
    if (
        isCue(noun.head, 'look', 'hairdo') ||
        noun.kind === 'skill' ||
        (noun.kind === 'body' && hasCue(noun.core, 'hairdo')) ||
        (noun.kind === 'abstract' && noun.head.verb?.form === 'ing' && !noun.head.sense?.isListed)
    )
        return 'do';
    if (isOneOf(noun, ['bread', 'cake', 'dish', 'snack', 'drink']) || hasCue(noun.core, 'crafted'))
        return 'make';
    if (
        noun.kind === 'unknown' &&
        !noun.head.classes &&
        noun.core.some((token) => ['dish', 'produce'].includes(token.sense?.kind ?? ''))
    )
        return 'make';
    if (noun.kind === 'produce') return noun.core.length > 1 ? 'make' : 'prepare';
    if (noun.kind === 'plant') return 'look after';
    return isOneOf(noun, ['software', 'gadget', 'appliance', 'tool', 'cosmetic', 'kitchenware'])
        ? 'use'
        : null;
}

/** A bare activity or noun phrase is something to teach. */
export function asTutorial(idea: Idea, draft: Draft): Draft | null {
    const { main, clause, lex } = idea;
    const isOpen =
        ['thing', 'service', 'statement', 'change', 'unknown'].includes(draft.form) ||
        (draft.form === 'routine' && first(main).tag === 'verb' && !hasCue(main, 'routine'));
    if (!isOpen || clause || draft.traits?.includes('against')) return null;
    if (first(main).tag === 'verb') return readHowTo({ ...idea, hint: 'howto' });
    const noun = nounPhraseAt(main, first(main).low === 'beginner' ? 1 : 0);
    const verb =
        noun && !(isOnSale(idea) && hasCue(idea.opening, 'terms')) && !hasWord(main, 'our', 'every')
            ? verbFor(noun)
            : null;
    if (!noun || !verb) return null;
    const article = lacksArticle(noun) ? lex(articleFor(first(noun.tokens).text)) : [];
    const task = [...lex(`how to ${verb}`).slice(2), ...article, ...noun.tokens];
    return {
        form: 'howto',
        task,
        thing: noun,
        slots: { tool: findTool([...task, ...main.slice(noun.end)], idea.rest) },
        listing: 'steps',
    };
}
