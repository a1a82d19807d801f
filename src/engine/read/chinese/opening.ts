import type { Form } from '../../brief';
import { hasSubject } from './build';
import type { AddedWords } from './lexicon';
import type { Outline } from './outline';

const LONGEST_SENTENCE = 28;
const TOLD: Form[] = ['statement', 'event', 'plot'];
const OWN_DOING: Form[] = ['change', 'experiment', 'event'];
/** Only describes someone or something: 带了我三年的师傅. */
const NAMING = /^(?![rhsn]+u?[nf]*[dtbpoj]|[^u]*[fs]al|r|vmq)[^.o]*u(?:mq?|a)*[nhx]+$|^vn$/;

// The words added here are written alike in both scripts.
function asWholeSentence({ lead, reading }: Outline, added: AddedWords): string | undefined {
    const { premise = lead, form, thing, goal, task } = reading;
    const { text, key, tags } = premise;
    if (form === 'change' && thing && goal && /改/.test(key) && !/[我把]/.test(key)) {
        const isWhole = key.startsWith(thing.whole.key) && key.endsWith(goal.key);
        if (isWhole) return `我把${thing.whole.text}改成了${goal.text}`;
    }
    const lacksSpeaker = /^d*[pjv]/.test(tags) && !/^[^pj]*u/.test(tags) && !key.includes('我');
    if (OWN_DOING.includes(form) && lacksSpeaker && /l[^u]*$/.test(tags)) return `我${text}`;
    if (form === 'howto' && task?.key === key.replace(/^(?:如何|怎么|怎样)/, ''))
        return `教${added.you}${task.text}`;
    if (
        form === 'routine' &&
        !/^[jv]/.test(tags) &&
        /的(?:[^,]{0,4}[天常末晨日午夜]|生活|日子)$/.test(key)
    )
        return `${added.these[0]?.charAt(0)}是${text}`;
    if (key.startsWith('为什么') || (NAMING.test(tags) && !reading.traits?.includes('advice')))
        return undefined;
    return (TOLD.includes(form) && reading.claim) ||
        (form === 'change' && hasSubject(premise) && tags.includes('l'))
        ? text
        : undefined;
}

/** The idea's first thought as something to say. A bare name or a question has none. */
export function openingSentence(outline: Outline, added: AddedWords): string | undefined {
    const whole = outline.reading.question ? undefined : asWholeSentence(outline, added);
    return whole && whole.length <= LONGEST_SENTENCE ? whole : undefined;
}
