import { HANDHELD_KINDS, isAmong, type Item, type ObjectKind } from '../../../brief';
import { durationAt } from '../slots/span';
import { isOneOf, nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasTag,
    isCue,
    isTag,
    isWord,
    last,
    say,
    type Lex,
    type Phrase,
} from '../words/token';
import { counted } from './nouns';
import { rewrite, withUnitsInFull } from './rewrite';
import { AMOUNTS, SHORTHAND } from './stepNotes';

const EDIBLE_KINDS: ObjectKind[] = ['dish', 'produce', 'snack', 'drink', 'bread', 'cake'];
const STAPLES = 'oil salt flour sugar vinegar soap soda yeast ice water butter pepper'.split(' ');
const EQUIPMENT = /^(?:heat|light|pan|pot|wok|tray|brush|cloth|sponge|knife|setting|mode|grind)$/;
const TAKES_OBJECT =
    'clean empty open chop slice dice peel grate melt drain rinse mash tape trim remove'.split(' ');

/** Where a step stands in its how-to. */
interface StepPlace {
    isFirst: boolean;
    inRecipe: boolean;
}

/** With "the" before them, words that could be verbs are read as nouns. */
function asNoun(text: string, lex: Lex): NounPhrase | null {
    const words = lex(`the ${text}`).slice(1);
    return nounPhraseAt(words);
}

function isIngredient(noun: NounPhrase): boolean {
    return isOneOf(noun, EDIBLE_KINDS, ['cosmetic']) || isWord(noun.head, ...STAPLES);
}

function definite({ tokens, head }: NounPhrase): string {
    const isBare = tokens.every((word) => isTag(word, 'noun', 'adj')) && head.low !== 'water';
    return `${isBare ? 'the ' : ''}${say(tokens)}`;
}

/** "Wheel off", "eggs first", "salt on top": the place or the turn says what to do. */
function fromPlacing(text: string, place: StepPlace, lex: Lex): string | undefined {
    const [, name = '', link = '', tail = ''] =
        /^(.+?) (off|out|on|in|first|last|next|over|onto|into|under|underneath|inside|around|to)((?: .+)?)$/.exec(
            text,
        ) ?? [];
    const noun = asNoun(name, lex);
    if (!noun || say(noun.tokens) !== name) return undefined;
    const the = definite(noun);
    if (link === 'last') return `finish with ${the}${tail}`;
    if (link === 'first' && place.isFirst) return `start with ${the}${tail}`;
    if (link === 'first') return place.inRecipe ? `put ${the} in first` : `do ${the} first`;
    if (link === 'to' || link === 'next') return `add ${the}${link === 'to' ? ` to${tail}` : ''}`;
    return `${link === 'off' || link === 'out' ? 'take' : 'put'} ${the} ${link}${tail}`;
}

/** The command that a bare noun stands for: "honey", "very hot pan", "new tube". */
function fromNoun(text: string, place: StepPlace, lex: Lex): string | undefined {
    const degree = /^(?:very|really|super|\w+ing(?= hot)|half an?) /.exec(text)?.[0] ?? '';
    const words = lex(`the ${text.slice(degree.length)}`).slice(1);
    const noun = nounPhraseAt(words);
    const isPair = at(words, noun?.end ?? 0).low === 'and' && !hasTag(words, 'verb');
    if (!noun || (noun.end < words.length && !isPair)) return undefined;
    const named = degree.startsWith('half')
        ? text
        : counted(words)
              .replace(say(words), text)
              .replace(/^an (?=[^aeiou])/, 'a ');
    const isTool =
        EQUIPMENT.test(noun.head.singular) ||
        (isOneOf(noun, ['tool', 'kitchenware', 'appliance']) && !!noun.head.sense?.isListed);
    if (place.isFirst)
        return `start with ${words.length === 1 && !isTool && !degree ? definite(noun) : named}`;
    if (isTool) return `use ${named}`;
    const isAdded =
        place.inRecipe || isIngredient(noun) || isWord(first(words), 'new', 'fresh', 'more');
    if (!isAdded && words.length === 1) return `move on to ${definite(noun)}`;
    if (!isAdded) return `${isOneOf(noun, HANDHELD_KINDS) ? 'use' : 'go for'} ${named}`;
    return degree || isPair || first(words).low === 'more'
        ? `add ${text}`
        : `add ${definite(noun)}`;
}

/** The step opens with its verb. "Lime" and "wheel" are verbs too, but seldom in a step. */
function opensWithVerb(words: Phrase, { shape }: Item): boolean {
    const [opener, next] = [first(words), at(words, 1)];
    if (opener.verb?.form !== 'base') return shape === 'command';
    if (isTag(next, 'det', 'poss', 'pron') || next.low.endsWith('ly') || next.low === 'well')
        return true;
    const isThing =
        isWord(
            opener,
            ...STAPLES,
            'wheel',
            'lid',
            'skin',
            'cap',
            'foil',
            'front',
            'back',
            'cuff',
            'collar',
        ) ||
        (isWord(opener, 'handle', 'label', 'cream') && next.tag !== 'noun') ||
        (isAmong(EDIBLE_KINDS, opener.sense?.kind) &&
            !isWord(opener, 'roll', 'wrap', 'toast', 'roast', 'fry', 'dip'));
    if (isThing) return false;
    if (opener.classes.startsWith('a') && next.tag === 'prep' && words.length > 2) return true;
    if (words.length === 1 && (!opener.sense?.isListed || isWord(opener, 'roll', 'slice')))
        return true;
    const isLoose = words.length === 2 && isWord(next, 'on', 'off', 'in', 'out');
    if (isLoose && opener.sense?.isListed && !opener.classes.startsWith('v'))
        return isWord(
            opener,
            'brush',
            'comb',
            'paint',
            'tape',
            'glue',
            'sand',
            'iron',
            'screw',
            'spray',
        );
    return (
        shape === 'command' ||
        opener.classes.startsWith('v') ||
        (!opener.sense?.isListed && isTag(next, 'adv', 'adj'))
    );
}

function commandFor(item: Item, place: StepPlace, lex: Lex): string | undefined {
    const text = item.said;
    const words = lex(text);
    const known = rewrite(SHORTHAND, text);
    if (known) return known;
    const amount =
        at(words, 1).tag === 'det' && first(words).low !== 'half'
            ? undefined
            : rewrite(AMOUNTS, text);
    if (amount) return `${place.isFirst ? 'start with' : 'add'} ${amount}`;
    if (
        durationAt(words, 0) ||
        /^\d[\d-]* ?(?:mins?|secs?|hrs?)(?:$| (?:in|on|at|each|a|per)\b)/.test(text)
    )
        return place.isFirst ? undefined : `give it ${text}`;
    // "Clean lens" and "chop onion" leave out "the".
    const isTerse =
        words.length === 2 &&
        last(words).classes.startsWith('n') &&
        !last(words).closed &&
        !isCue(last(words), 'time', 'day') &&
        !isWord(last(words), 'hair', 'skin', 'face', 'hands', 'water') &&
        isWord(first(words), ...TAKES_OBJECT);
    if (isTerse) return `${first(words).text} the ${last(words).text}`;
    if (opensWithVerb(words, item))
        return text.replace(place.isFirst ? / first$/ : / (?:next|last)$/, '');
    if (item.shape === 'sentence' && words.length > 2) return undefined;
    if (
        item.shape === 'activity' &&
        !isWord(last(words), ...STAPLES) &&
        !/^\w+ (?:hot|on|off)\b/.test(text)
    )
        return undefined;
    return fromPlacing(text, place, lex) ?? fromNoun(text, place, lex);
}

/** The steps of a how-to about a `kind` of thing, as said to someone who is following along. */
export function asInstructions(items: Item[], kind: ObjectKind, lex: Lex): Item[] {
    const inRecipe = EDIBLE_KINDS.includes(kind);
    return items.map((item, index) => {
        const command = commandFor(item, { isFirst: index === 0, inRecipe }, lex);
        if (!command) return item;
        const said = withUnitsInFull(command);
        const shown =
            item.shown === item.said
                ? said
                : withUnitsInFull(
                      commandFor(
                          { ...item, said: item.shown },
                          { isFirst: index === 0, inRecipe },
                          lex,
                      ) ?? item.shown,
                  );
        return { ...item, said, shown, shape: 'command' };
    });
}
