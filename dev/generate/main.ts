import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { answerLines } from './batch';
import { FLAGS, parseJob } from './request';
import { exportOf, messageOf, runJob } from './run';

const USAGE = `Usage:
  npm run --silent generate -- "an idea" [--template ID] [--type TYPE] [--style STYLE]
      [--length SECONDS] [--platform NAME] [--language TAG] [--regenerate KIND,KIND]
      [--format md|txt|html]
  npm run --silent generate -- --batch < requests.jsonl
`;

async function* output(): AsyncGenerator<string> {
    const text = { type: 'string' } as const;
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            ...Object.fromEntries(Object.values(FLAGS).map((flag) => [flag, text])),
            regenerate: { ...text, multiple: true },
            batch: { type: 'boolean' },
            help: { type: 'boolean', short: 'h' },
        },
    });
    const flags: Record<string, unknown> = values;

    if (values.help) {
        yield USAGE;
    } else if (values.batch) {
        if (positionals.length > 0 || Object.keys(flags).length > 1) {
            throw new Error(`--batch takes its requests from standard input alone.\n${USAGE}`);
        }
        yield* answerLines(process.stdin);
    } else {
        if (positionals.length === 0) throw new Error(USAGE);
        const job = parseJob({
            ...Object.fromEntries(
                Object.entries(FLAGS).map(([field, flag]) => [field, flags[flag]]),
            ),
            idea: positionals.join(' '),
            regenerate: values.regenerate?.flatMap((kinds) => kinds.split(',')),
        });
        yield exportOf(await runJob(job), job.format ?? 'txt');
    }
}

pipeline(output, process.stdout).catch((error: NodeJS.ErrnoException) => {
    // The reader, such as `head`, has had enough.
    if (error.code === 'EPIPE') return;
    console.error(messageOf(error));
    process.exitCode = 1;
});
