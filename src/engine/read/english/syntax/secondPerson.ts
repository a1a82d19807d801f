import { say, type Phrase } from '../words/token';

const PRONOUNS = new Map(
    Object.entries({
        i: 'you',
        me: 'you',
        we: 'you',
        us: 'you',
        my: 'your',
        our: 'your',
        mine: 'yours',
        ours: 'yours',
        myself: 'yourself',
        ourselves: 'yourselves',
    }),
);
const AFTER_I = new Map(
    Object.entries({ am: 'are', "'m": "'re", was: 'were', "wasn't": "weren't" }),
);

/** The words as said to the creator: "I was late for my bus" gives "you were late for your bus". */
export function sayToCreator(phrase: Phrase): string {
    let followsI = false;
    return say(
        phrase.map((token, index) => {
            const agrees = followsI || phrase[index + 1]?.low === 'i';
            const text = token.isName
                ? undefined
                : (PRONOUNS.get(token.low) ?? (agrees ? AFTER_I.get(token.low) : undefined));
            if (token.tag !== 'adv') followsI = token.low === 'i';
            return text ? { ...token, text } : token;
        }),
    );
}
