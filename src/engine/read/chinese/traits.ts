import type { Form, Trait } from '../../brief';
import { isOffer } from './facts';
import type { Dictionary } from './lexicon';
import { findRuns, type Phrase } from './phrase';

const OWN_DOING: Form[] = ['experiment', 'change', 'routine'];
const LESSON = /教会了?我|我(?:学到|明白|懂得|悟出)[了的]|让我(?:明白|懂得|学会)|[学悟]到的/;
/** 走了 is a death when it has lasted years. */
const MOURNED =
    /(?:爷爷|奶奶|外婆|外公|姥姥|姥爷|[爸妈]|父亲|母亲|老伴)走(?:了.{1,3}(?:年|个月)了|[之以]?后)/;
export const TRADE = /^(我们?是?[卖做开])([^,]{2,6})(的(?:,.*)?)$/;
const OWN_BUSINESS =
    /(?:^|[给下传广个,])我(?:们家?的?|家的?|[爸妈]*的)(?![^,]*(?:楼下|附近|旁边|门口|小区|学校|公司|对面))[^,去在到吃逛的]{0,4}(?<![上下街探酒]|图书)(?:[店摊铺馆坊]|工作室)(?![员长盖])|我们?[爸妈家]*开的(?!车|玩笑)|我(?:在.{2,4})?开了一?[家间]|[写拍做发成].*[个条](?:卖|.*(?:推广|宣传|广告|视频卖))|(?:宣传|推广)一?下|(?:产地|工厂|厂家)直[发销]|现.现发|^我?想卖/;

/** Reads the idea as typed, since asking for an advert is a sign too. */
export function speaksAsOwner(idea: Phrase): boolean {
    return TRADE.test(idea.key) || OWN_BUSINESS.test(idea.key);
}

/** The traits that an idea's words give, whatever its form. */
export function traitsOf(idea: Phrase, lead: Phrase, form: Form, { cues }: Dictionary): Trait[] {
    const traits = findRuns(idea, cues)
        .filter(
            ({ value, start }) =>
                value === 'sensitive' || !/b[gdo]?$/.test(idea.tags.slice(0, start)),
        )
        .filter(({ value }) => value !== 'praise' || (form !== 'howto' && !/吗|不/.test(lead.key)))
        .filter(({ value }) => value !== 'against' || !/(.)不\1/.test(lead.key))
        .map(({ value }) => value);
    const isOffering = form === 'thing' || form === 'service';
    if (
        isOffering &&
        (isOffer(idea) || /我们(?!小区|学校|公司[楼附旁])|咱家|上新|上市|预约|招生/.test(idea.key))
    )
        traits.push('owner');
    if (MOURNED.test(idea.key)) traits.push('sensitive');
    if (LESSON.test(idea.key) && form !== 'plot') traits.push('lesson');
    const actor = lead.words[lead.tags.search(/(?<![vpjl])r(?![uhn])/)]?.key ?? '';
    const isOwnPast = form === 'event' && /^[tdsa]*[vwpj]/.test(lead.tags);
    if (actor.startsWith('你')) traits.push('you');
    else if (actor.startsWith('我') || isOwnPast || OWN_DOING.includes(form)) traits.push('me');
    return traits.includes('against') ? traits.filter((trait) => trait !== 'praise') : traits;
}
