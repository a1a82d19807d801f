import { execFileSync } from 'node:child_process';

import { loadPack } from '@/content/packs';
import { sum } from '@/domain/pacing';
import { speechSeconds } from '@/domain/speech';
import { generate } from '@/engine';
import { randomFrom, shuffled } from '@/engine/random';

import { readIdeaFile } from './ideaFile';
import { mixedRequest } from './mixedOptions';

const LINES = 200;
const WAV_HEADER_BYTES = 44;
const WAV_BYTES_PER_SECOND = 22050 * 2;

/** `-z` leaves out the silence that espeak-ng adds after the last word. */
function espeakSeconds(line: string): number {
    const wav = execFileSync('espeak-ng', ['-v', 'en-us', '-z', '--stdin', '--stdout'], {
        input: line,
    });
    return (wav.length - WAV_HEADER_BYTES) / WAV_BYTES_PER_SECOND;
}

/** Compares the English speech estimate with espeak-ng, after one common scale factor. */
async function main(file: string): Promise<void> {
    const pack = await loadPack('en');
    const written = readIdeaFile(file, 'en')
        .filter((row) => row.language === 'en')
        .flatMap(
            (row, turn) => generate(mixedRequest(row.idea, row.template, 'en', turn), pack).shots,
        )
        .flatMap(({ line }) => (line.includes('[') ? [] : line));
    const timed = shuffled([...new Set(written)], randomFrom(1))
        .slice(0, LINES)
        .map((line) => ({ heard: espeakSeconds(line), estimated: speechSeconds(line, 'en') }));

    const scale =
        sum(timed.map(({ heard }) => heard)) / sum(timed.map(({ estimated }) => estimated));
    const error =
        sum(timed.map(({ heard, estimated }) => Math.abs(estimated * scale - heard) / heard)) /
        timed.length;
    console.log(
        `${timed.length} lines: scale ${scale.toFixed(2)}, mean error ${(error * 100).toFixed(1)}%`,
    );
}

void main(process.argv[2] ?? 'dev/evaluation/ideas.jsonl');
