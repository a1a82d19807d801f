import { parseArgs } from 'node:util';

import { loadPack } from '@/content/packs';
import { LANGUAGES } from '@/domain/languages';
import { DEPENDENTS } from '@/domain/replaceSection';
import type { SectionKind } from '@/domain/script';
import { generate, regenerate } from '@/engine';

import { readIdeaFile } from './ideaFile';
import { mixedRequest } from './mixedOptions';
import { optionsLine, readingCopy } from './readingCopy';
import { report, type Sample } from './report';

const USAGE = 'npm run evaluate -- FILE [--language en] [--read | --blind]';
/** A quarter of the scripts are read after a regenerate. */
const REGENERATED: Record<number, SectionKind> = { 3: 'shots', 7: 'hook' };

function forReading({ script, pack }: Sample, at: number, blind: boolean): string {
    const kind = REGENERATED[at % 8];
    const heading = blind ? [] : [script.request.idea, optionsLine(script)];
    // The app offers to refresh the sections that a regenerate leaves stale.
    const kinds = kind ? [kind, ...DEPENDENTS[kind]] : [];
    const copy = readingCopy(kinds.reduce((read, next) => regenerate(next, read, 1, pack), script));
    return [`## ${at + 1}`, ...heading, copy, ''].join('\n');
}

async function main(): Promise<void> {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            language: { type: 'string', default: 'en' },
            read: { type: 'boolean' },
            blind: { type: 'boolean', default: false },
        },
    });
    const language = LANGUAGES.find((code) => code === values.language);
    if (!positionals[0] || !language) throw new Error(USAGE);

    const samples: Sample[] = [];
    for (const row of readIdeaFile(positionals[0], language)) {
        const pack = await loadPack(row.language);
        samples.push({
            pack,
            script: generate(
                mixedRequest(row.idea, row.template, row.language, samples.length),
                pack,
            ),
        });
    }
    const reading = values.read || values.blind;
    const lines = reading
        ? samples.map((sample, at) => forReading(sample, at, values.blind))
        : report(samples);
    console.log(lines.join('\n'));
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
