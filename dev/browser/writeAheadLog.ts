const LOG_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;

/** A SQLite file with the transactions that its write-ahead log holds. sql.js takes one file only. */
export function withLogApplied(file: Buffer, log: Buffer): Buffer {
    if (log.length < LOG_HEADER_BYTES) return file;
    const pageBytes = log.readUInt32BE(8);
    const salt = log.subarray(16, 24);
    const frameBytes = FRAME_HEADER_BYTES + pageBytes;

    const frames: Buffer[] = [];
    for (let start = LOG_HEADER_BYTES; start + frameBytes <= log.length; start += frameBytes) {
        const frame = log.subarray(start, start + frameBytes);
        // Another salt marks what is left of an earlier log.
        if (!frame.subarray(8, 16).equals(salt)) break;
        frames.push(frame);
    }

    // A frame that commits holds the size of the database in pages, and any other holds zero.
    const sizes = frames.map((frame) => frame.readUInt32BE(4));
    const lastCommit = sizes.findLastIndex(Boolean);
    if (lastCommit < 0) return file;
    const applied = Buffer.concat([file], (sizes[lastCommit] ?? 0) * pageBytes);
    for (const frame of frames.slice(0, lastCommit + 1)) {
        frame.copy(applied, (frame.readUInt32BE(0) - 1) * pageBytes, FRAME_HEADER_BYTES);
    }
    return applied;
}
