import { HANDHELD_KINDS, isAmong, VENUE_KINDS, type BriefSlots, type OwnProp } from '../../brief';
import type { AddedWords } from './lexicon';
import { thingsIn, type Thing } from './nounPhrase';
import { cut, isAbsent, phraseOf, type Phrase } from './phrase';
import type { Reading } from './reading';

const MOST_PROPS = 6;
const AUDIENCE =
    /^(.*?(?:适合|专为|送给|人群:|受众:))([^,的]{2,10}?)((?:设计|用|喝|吃|穿)?(?:[的,].*)?)$/;
const AUDIENCE_FIRST =
    /^(.*,|)([^,的]{2,6}?)((?:(?<=[党族皮肌])(?:..用)?的(?!.{0,2}(?:一天|日常|周末|生活))|必备|必看|必入|专用|友好|福音|首选|也能).*)$/;

export function isVenue(thing?: Thing): boolean {
    return isAmong(VENUE_KINDS, thing?.kind);
}

/** Where it happens. Only listed places count, since anyone can film in those. */
export function placeSlots(lead: Phrase, { thing, form }: Reading, added: AddedWords): BriefSlots {
    const places = [
        ...(thing ? [thing] : []),
        ...thingsIn(phraseOf(lead.words.filter((word) => word.tag !== 'h'))),
    ];
    // A makeover is not filmed where its thing came from.
    const venue = (form === 'change' ? [thing] : places).find(isVenue);
    const place = venue ?? places.find(({ kind }) => kind === 'room');
    if (!place || place.name.key.length < 2) return {};
    if (/^(?:楼下|旁|附近|对面|后门)/.test(lead.key.split(place.name.key)[1] ?? '')) return {};
    // 火锅 and 烧烤 name the meal as well as the place that serves it.
    const isMeal =
        /^(?:eatery|cafe)$/.test(place.kind) &&
        /(?:火锅|烧烤|烤肉|日料|自助餐?|串串|[菜茶面粉饭鸡鸭鱼粥汤饼炖])$/.test(place.name.key);
    const name = place.name.text + (isMeal ? added.shop : '');
    return { location: name, ...(venue && { venue: name }) };
}

export function audienceOf(idea: Phrase): string | undefined {
    const parts = cut(idea, AUDIENCE) ?? cut(idea, AUDIENCE_FIRST);
    if (!parts || /不太?适合$/.test(parts[0].key)) return undefined;
    return /h$/.test(parts[1].tags) || /[人党族皮肌]$/.test(parts[1].key)
        ? parts[1].text
        : undefined;
}

/** Objects that can be brought to a shoot, unless the text says that there is none. */
export function propsIn(text: Phrase, thing?: Thing): OwnProp[] {
    const isProp = thing && isAmong(HANDHELD_KINDS, thing.kind);
    const props: OwnProp[] = isProp ? [{ name: thing.name.text, word: thing.head.text }] : [];
    text.words.forEach((word, index) => {
        if (!isAmong(HANDHELD_KINDS, word.thing?.kind) || props.length >= MOST_PROPS) return;
        const next = text.words[index + 1];
        const isModifier = next?.tag === 'n' && Boolean(next.thing ?? next.likeThing);
        if (
            isModifier ||
            isAbsent(text, index) ||
            props.some(({ name }) => name.includes(word.text))
        )
            return;
        props.push({ name: word.text, word: word.text });
    });
    return props;
}
