import { parseArgs } from 'node:util';

import { BEHAVIOUR_NAMES, startFakeProvider, testKey } from './index';

async function main(): Promise<void> {
    const { values } = parseArgs({ options: { port: { type: 'string', default: '8787' } } });
    const { baseUrl } = await startFakeProvider(Number(values.port));
    const lines = [
        `In Settings, choose OpenAI-compatible with any model and this address: ${baseUrl}`,
        'The key chooses the answer. Any key but these is rejected:',
        ...BEHAVIOUR_NAMES.map((name) => `  ${testKey(name)}`),
    ];
    console.log(lines.join('\n'));
}

main().catch((error: Error) => {
    console.error(`${error.message}\nUsage: npm run fake-provider -- [--port 8787]`);
    process.exitCode = 1;
});
