import { AiError } from './errors';

const TIMEOUT_MS = 60_000;

/** Settles as soon as the user cancels or the time is up, whatever `work` brings later. */
export async function withDeadline<T>(
    cancel: AbortSignal | undefined,
    work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
    if (cancel?.aborted) throw new AiError('cancelled');
    const controller = new AbortController();
    let stop: (error: AiError) => void;
    const stopped = new Promise<never>((_, reject) => {
        stop = reject;
    });
    const timer = setTimeout(() => stop(new AiError('timeout')), TIMEOUT_MS);
    const onCancel = (): void => stop(new AiError('cancelled'));
    cancel?.addEventListener('abort', onCancel);
    try {
        return await Promise.race([stopped, work(controller.signal)]);
    } catch (error) {
        controller.abort();
        throw error;
    } finally {
        clearTimeout(timer);
        cancel?.removeEventListener('abort', onCancel);
    }
}
