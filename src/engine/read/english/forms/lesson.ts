import type { Idea } from '../idea';
import { at, first, isWord, say, skip, until } from '../words/token';
import type { Draft } from './draft';

/** "What night shifts taught me", "what I learned from moving abroad". */
export function readLesson({ main }: Idea): Draft | null {
    const verb = main.findIndex(
        (token, index) =>
            (token.low === 'taught' && isWord(at(main, index + 1), 'me', 'us')) ||
            (isWord(token, 'learned', 'learnt') && first(main).low === 'what'),
    );
    if (verb < 1) return null;
    const teacher =
        at(main, verb).low === 'taught'
            ? until(
                  skip(main.slice(0, verb), (token) => isWord(token, 'what', 'how')),
                  (token) => isWord(token, 'has', 'have'),
              )
            : skip(main.slice(verb + 1), (token) =>
                  isWord(token, 'from', 'after', 'in', 'by', 'while', 'about'),
              );
    if (
        teacher.length === 0 ||
        first(teacher).tag === 'prep' ||
        isWord(at(main, verb + 2), 'to', 'how')
    )
        return null;
    return {
        form: 'statement',
        traits: ['lesson', 'me', 'past'],
        slots: { claim: first(main).tag === 'wh' ? undefined : say(main) },
        topic: teacher,
        listing: 'points',
    };
}
