import { isUtf8 } from 'node:buffer';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { parseJobLine } from './request';
import { messageOf, resultOf, runJob } from './run';

async function answer(line: string): Promise<object> {
    try {
        const job = parseJobLine(line);
        return resultOf(await runJob(job), job.format);
    } catch (error) {
        return { error: messageOf(error) };
    }
}

/** One JSON line for each request line, as soon as it is ready. */
export async function* answerLines(input: Readable): AsyncGenerator<string> {
    // Lines are split as bytes, so that one in another encoding is refused by itself.
    for await (const raw of createInterface({ input: input.setEncoding('latin1') })) {
        const bytes = Buffer.from(raw, 'latin1');
        const line = bytes.toString().trim();
        if (line === '') continue;
        const result = isUtf8(bytes) ? await answer(line) : { error: 'The line is not UTF-8.' };
        yield `${JSON.stringify(result)}\n`;
    }
}
