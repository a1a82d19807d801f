import type { Beat, BlankTable, HookWording, Moment, Phrases, Storyline } from '@/engine/pack';

/** A beat in a file, whose moments may be the names of stock ones. */
type BeatEntry = Omit<Beat, 'moments'> & { moments: (Moment | string)[] };

/** What several storylines share. */
interface Stock {
    phrases: Phrases;
    blanks: BlankTable;
    hooks?: HookWording[];
    moments: Record<string, Moment>;
    beats: Record<string, Partial<BeatEntry>>;
}

interface StorylineFile extends Omit<Storyline, 'beats'> {
    /** The stocks that it draws on. A later one stands in front, and its own entries before all. */
    stocks: string[];
    /** A beat takes whatever it leaves out from the stock beat of the same id. */
    beats: (Partial<BeatEntry> & Pick<Beat, 'id'>)[];
}

/** Makes whole storylines of files that draw on stocks. The tests check the result's schema. */
export function withStocks(files: unknown[], library: Record<string, unknown>): Storyline[] {
    return (files as StorylineFile[]).map(({ stocks: names, ...own }) => {
        const stocks = names.map((name) => library[name] as Stock);
        const merged = <Part extends keyof Stock>(part: Part): Stock[Part] =>
            Object.assign({}, ...stocks.map((stock) => stock[part]));
        const [moments, stockBeats] = [merged('moments'), merged('beats')];
        const beats = own.beats.map((entry) => {
            const beat = { ...stockBeats[entry.id], ...entry };
            const whole = beat.moments?.map((moment) =>
                typeof moment === 'string' ? moments[moment] : moment,
            );
            return { ...beat, moments: whole } as Beat;
        });
        return {
            ...own,
            phrases: { ...merged('phrases'), ...own.phrases },
            blanks: { ...merged('blanks'), ...own.blanks },
            hooks: [...own.hooks, ...stocks.flatMap(({ hooks = [] }) => hooks)],
            beats,
        };
    });
}
