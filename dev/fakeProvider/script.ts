/** The data in the app's user message. */
export interface Order {
    sectionKind: string;
    idea: string;
    options: { lengthSec: number; sceneCount: number };
}

const FRAMINGS = ['medium', 'close', 'wide', 'top-down'];
const LINES = [
    'Start here.',
    'Look closer.',
    'Now this.',
    'Watch again.',
    'Keep going.',
    'Almost there.',
    'One more.',
    'And done.',
];

/** A canned English reply of the size asked for. Every section differs from take to take. */
export function cannedReply({ sectionKind, idea, options }: Order, take: number): object {
    const { lengthSec, sceneCount } = options;
    const indexes = Array.from({ length: sceneCount }, (_, at) => at + 1);
    const sections: Record<string, unknown> = {
        hook: {
            line: `Fake hook, take ${take}.`,
            framing: 'close',
            action: 'Lean in to the camera.',
            overlay: idea,
        },
        scenes: indexes.map((index) => ({
            index,
            heading: `Fake scene ${index}`,
            summary: `Part ${index} of the story, take ${take}.`,
            seconds: Math.floor((lengthSec - 3 + index - 1) / sceneCount),
        })),
        shots: indexes.map((index) => ({
            number: index,
            sceneIndex: index,
            framing: FRAMINGS[(index + take) % FRAMINGS.length],
            action: `Film part ${index}, take ${take}.`,
            line: LINES[(index - 1) % LINES.length],
        })),
        props: ['Tripod', `Clapperboard, take ${take}`],
        locations: [`Studio ${take}`],
        checklist: ['Charge the phone', `Rehearse take ${take}`],
        caption: `Fake caption, take ${take}.`,
        hashtags: ['#fake', '#script', `#take${take}`],
    };
    const asked = sectionKind === 'script' ? sections : { [sectionKind]: sections[sectionKind] };
    return { ...asked, blanks: [] };
}
