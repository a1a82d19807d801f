import type { Cue } from '../lexicon';
import type { Dictionary } from './dictionary';
import { at, capitalise, isCue, isWord, type Phrase, type Token } from './token';

/** A run of tokens that might be listed, keyed as typed and with its last word singular. */
interface Run {
    key: string;
    singularKey: string;
    end: number;
}

/** The runs that start at a token, shortest first. */
export function runsFrom(tokens: Phrase, start: number, openings: Set<string>): Run[] {
    const runs: Run[] = [];
    let key = '';
    for (let index = start; index < tokens.length; index++) {
        const token = at(tokens, index);
        const isEnding = token.isGlued && token.low.startsWith("'");
        if (key && !isEnding && !openings.has(key)) break;
        const stem = key && !isEnding ? `${key}-` : key;
        key = stem + token.low;
        runs.push({ key, singularKey: stem + token.singular, end: index + 1 });
    }
    return runs;
}

function spellAsName(tokens: Phrase, name: string): void {
    const parts = tokens.length === 1 ? [name] : name.split(/-|(?=')/);
    tokens.forEach((token, index) => {
        token.text = parts[index] ?? capitalise(token.low);
        token.isName = token.low !== 'i';
    });
}

/** In "my dog treats me well", "dog treats" is no compound. */
function endsInVerb(head: Token, next: Token): boolean {
    const takesObject = next.closed === 'poss' || /^(?:an?|the|me|us|him)$/.test(next.low);
    return head.verb !== undefined && takesObject;
}

function markCues(token: Token, cues: Cue[] | undefined, length: number): void {
    if (!cues) return;
    token.isCued = true;
    for (const cue of cues) token.cues[cue] = length;
}

/** Marks the names, cues, compound nouns and verb meanings that the lexicon lists. */
export function markPhrases(tokens: Phrase, dictionary: Dictionary): void {
    const { cues, meanings, nameOf, openings, places, senses } = dictionary;
    tokens.forEach((token, start) => {
        for (const { key, singularKey, end } of runsFrom(tokens, start, openings)) {
            const head = at(tokens, end - 1);
            const length = end - start;
            markCues(token, cues.get(key), length);
            if (singularKey !== key) markCues(token, cues.get(singularKey), length);
            if (length >= head.nounLength && !head.closed)
                head.place ??=
                    places.get(singularKey) ?? (head.isPlural ? places.get(key) : undefined);
            const name = nameOf(key);
            const isUnit = token.cues.unit && at(tokens, start - 1).tag === 'num';
            if (name && !isUnit) spellAsName(tokens.slice(start, end), name);
            if (name && dictionary.isFirstName(key))
                token.sense = { kind: 'person', cast: 'stranger', isListed: false };
            const sense = senses.get(key) ?? senses.get(singularKey);
            if (sense && length > head.nounLength && !endsInVerb(head, at(tokens, end))) {
                head.sense = sense;
                head.nounLength = length;
                if (token.cues.mass === length) markCues(head, ['mass'], 1);
                for (const member of tokens.slice(start, end)) member.isInCompound = true;
            }
        }
        if (
            isWord(token, 'sat', 'sun', 'mon', 'wed') &&
            /\d(?:[ap]m|st|nd|rd|th|[:-]\d)/.test(at(tokens, start + 1).low)
        )
            spellAsName([token], capitalise(token.low));
        const before = at(tokens, start - 1);
        if (isCue(token, 'model') && before.isName && before.sense?.kind === 'gadget')
            Object.assign(token, {
                text: capitalise(token.text),
                isName: true,
                sense: before.sense,
                isPlural: before.isPlural,
            });
        if (isCue(token, 'pluralOnly')) token.isPlural = true;
        else if (isCue(token, 'mass') && token.singular === token.low) token.isPlural = false;
        const base = token.verb?.base;
        if (base)
            token.meaning =
                meanings.get(`${base}-${at(tokens, start + 1).low}`) ?? meanings.get(base);
    });
}
