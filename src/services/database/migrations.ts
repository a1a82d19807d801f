/** Each entry takes the database up one version. Add to the end; never change a released one. */
export const MIGRATIONS = [
    `CREATE TABLE Project (
        id TEXT PRIMARY KEY NOT NULL,
        title TEXT NOT NULL,
        idea TEXT NOT NULL,
        templateId TEXT,
        videoType TEXT NOT NULL,
        lengthSec INTEGER NOT NULL,
        platform TEXT NOT NULL,
        style TEXT NOT NULL,
        engine TEXT NOT NULL,
        language TEXT NOT NULL,
        status TEXT NOT NULL,
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL,
        failure TEXT,
        plan TEXT,
        blanks TEXT
    );
    CREATE INDEX ProjectByUpdate ON Project (updatedAt);
    CREATE INDEX ProjectGenerating ON Project (status) WHERE status = 'generating';
    CREATE TABLE Section (
        id TEXT NOT NULL,
        projectId TEXT NOT NULL REFERENCES Project (id) ON DELETE CASCADE,
        kind TEXT NOT NULL,
        text TEXT,
        items TEXT,
        edited INTEGER NOT NULL,
        sourceEngine TEXT NOT NULL,
        counter INTEGER NOT NULL,
        revision INTEGER NOT NULL,
        stale INTEGER NOT NULL,
        updatedAt TEXT NOT NULL,
        PRIMARY KEY (projectId, kind)
    );
    CREATE TABLE Settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        uiLanguage TEXT NOT NULL,
        defaultEngine TEXT NOT NULL,
        defaultPlatform TEXT NOT NULL,
        defaultLengthSec INTEGER NOT NULL,
        aiProvider TEXT NOT NULL,
        aiAddress TEXT NOT NULL,
        aiModel TEXT NOT NULL,
        keyLast4 TEXT
    );`,
];
