import { openBlanks } from '@/domain/blanks';
import { shotsOfScene, type ListItem, type Script } from '@/domain/script';

function listed(items: readonly ListItem[]): string {
    return items.map(({ text }) => text).join(' · ');
}

export function optionsLine({ request }: Script): string {
    const { templateId, videoType, style, lengthSec, platform } = request;
    return [templateId ?? 'no template', videoType, style, `${lengthSec} s`, platform].join(' · ');
}

/** A script in the order that it plays, for reading many in a row. */
export function readingCopy(script: Script): string {
    const { hook } = script;
    const blanks = openBlanks(script).map(({ token, question }) => `${token} ${question}`);
    return [
        `Hook (${hook.framing}) ${hook.action} On screen: ${hook.overlay}`,
        `    “${hook.line}”`,
        ...script.scenes.flatMap((scene, at) => [
            `${at + 1}. ${scene.heading} (${scene.seconds} s): ${scene.summary}`,
            ...shotsOfScene(script.shots, scene.id).map(
                (shot) => `    (${shot.framing}) ${shot.action} “${shot.line}”`,
            ),
        ]),
        ...(blanks.length > 0 ? [`Fill in: ${blanks.join(' · ')}`] : []),
        `Props: ${listed(script.props)}`,
        `Locations: ${listed(script.locations)}`,
        `Checklist: ${listed(script.checklist)}`,
        `Caption: ${script.caption.replace(/\n+/g, ' ⏎ ')}`,
        `Hashtags: ${listed(script.hashtags)}`,
    ].join('\n');
}
