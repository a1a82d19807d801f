import type { Brief } from '../brief';

/** For an idea in another language, or in none. It is shown as typed, and never spoken. */
export function unreadBrief(title: string, subject = title): Brief {
    return {
        form: 'unknown',
        meaning: null,
        traits: [],
        slots: { title },
        subject,
        kind: 'unknown',
        kit: null,
        facts: [],
        items: [],
        count: null,
        props: [],
        keywords: [],
    };
}
