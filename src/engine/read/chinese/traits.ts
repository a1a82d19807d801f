import type { Form, Trait } from '../../brief';
import { isOffer } from './facts';
import type { Dictionary } from './lexicon';
import { findRuns, type Phrase } from './phrase';

const OWN_DOING: Form[] = ['experiment', 'change', 'routine'];
const LESSON = /教会了?我|我(?:学到|明白|懂得|悟出)[了的]|让我(?:明白|懂得|学会)|[学悟]到的/;
const OWN_SHOP = /我们?家?的?[^,去在到吃]{0,4}(?:店|工作室|摊)(?!员|长)|我开的|我开了/;

/** The traits that an idea's words give, whatever its form. */
export function traitsOf(idea: Phrase, lead: Phrase, form: Form, { cues }: Dictionary): Trait[] {
    const traits = findRuns(idea, cues)
        .filter(
            ({ value, start }) =>
                value === 'sensitive' || !/b[gdo]?$/.test(idea.tags.slice(0, start)),
        )
        .filter(({ value }) => value !== 'praise' || (form !== 'howto' && !/吗|不/.test(lead.key)))
        .map(({ value }) => value);
    const isOffering = form === 'thing' || form === 'service';
    if (isOffering && (isOffer(idea) || /我们|咱家|上新|上市|预约|招生/.test(idea.key)))
        traits.push('owner');
    if (/^我/.test(lead.key) && !/^r[dt]*[vp]/.test(lead.tags) && OWN_SHOP.test(lead.key))
        traits.push('owner');
    if (LESSON.test(idea.key) && form !== 'plot') traits.push('lesson');
    const actor = lead.words[lead.tags.search(/(?<![vpjl])r(?![uhn])/)]?.key ?? '';
    const isOwnPast = form === 'event' && /^[tdsa]*[vwpj]/.test(lead.tags);
    if (actor.startsWith('你')) traits.push('you');
    else if (actor.startsWith('我') || isOwnPast || OWN_DOING.includes(form)) traits.push('me');
    return traits.includes('against') ? traits.filter((trait) => trait !== 'praise') : traits;
}
