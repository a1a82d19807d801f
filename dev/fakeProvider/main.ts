import { parseArgs } from 'node:util';

import { BEHAVIOUR_NAMES, startFakeProvider, testKey } from './index';

async function main(): Promise<void> {
    const { values } = parseArgs({ options: { port: { type: 'string', default: '8787' } } });
    const { baseUrl } = await startFakeProvider(Number(values.port));
    console.log(
        `In Settings, choose OpenAI-compatible with any model and this address: ${baseUrl}`,
    );
    console.log('The key chooses the answer. Any key but these is rejected:');
    for (const name of BEHAVIOUR_NAMES) console.log(`  ${testKey(name)}`);
}

main().catch((error: Error) => {
    console.error(`${error.message}\nUsage: npm run fake-provider -- [--port 8787]`);
    process.exitCode = 1;
});
