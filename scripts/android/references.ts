import { XMLValidator } from 'fast-xml-parser';
import { OWN_PACKAGE } from '@/config/identity';
import { captures, type Files, filesEnding, notIn, textOf } from './project';

const TOP_LEVEL = /^(?:enum |inline )?(?:class|object|fun|val) (?:<.+?> )?(?:[\w<>]+\.)?(\w+)/gm;
const COMPONENT = /^class (\w+) :\s+\w*(?:Activity|Application|Provider|Receiver|Service)\(\)/gm;

function qualified(files: Files, declaration: RegExp): string[] {
    return filesEnding(files, '.kt').flatMap(([, text]) => {
        const [kotlinPackage] = captures(text, /^package (.+)/gm);
        return captures(text, declaration).map((name) => `${kotlinPackage}.${name}`);
    });
}

export function checkClasses(files: Files): string[] {
    const components = qualified(files, COMPONENT);
    const inManifest = captures(
        textOf(files, '/AndroidManifest.xml'),
        /android:name="(\.[\w.]+)"/g,
    ).map((name) => OWN_PACKAGE + name);
    // R and the specs are generated.
    const imported = captures(
        textOf(files, '.kt'),
        /^import (com\.thumbwheel\.(?!R$|specs\.).+)/gm,
    );
    return [
        ...notIn(inManifest, components).map((name) => `The manifest names a missing ${name}`),
        ...notIn(components, inManifest).map((name) => `The manifest leaves out ${name}`),
        ...notIn(imported, qualified(files, TOP_LEVEL)).map(
            (name) => `Kotlin imports a missing ${name}`,
        ),
    ];
}

/** As `type/name`. A value needs its default, so `values-night` alone defines nothing. */
function resourcesDefinedBy([file, text]: [string, string]): string[] {
    const [, folder, name] = /\/res\/([\w-]+)\/(\w+)\.xml$/.exec(file) ?? [];
    if (folder === 'values') {
        return captures(text, /<((?!item)\w+ name="\w+)"/g).map((tag) =>
            tag.replace(' name="', '/'),
        );
    }
    if (!folder || folder.startsWith('values')) {
        return [];
    }
    return [`${folder.replace(/-.*/, '')}/${name}`, ...captures(text, /@\+(id\/\w+)/g)];
}

export function checkResources(files: Files): string[] {
    const documents = filesEnding(files, '.xml');
    const defined = documents.flatMap(resourcesDefinedBy);
    const named = [
        ...captures(textOf(files, '.xml'), /@(\w+\/\w+)/g),
        ...captures(textOf(files, '.kt'), /(?<![\w.])R\.(\w+\.\w+)/g).map((id) =>
            id.replace('.', '/'),
        ),
    ];
    return [
        ...documents
            .filter(([, text]) => XMLValidator.validate(text) !== true)
            .map(([file]) => `${file} is not well-formed XML`),
        ...notIn(named, defined).map((resource) => `The resource ${resource} does not exist`),
        ...notIn(defined, named).map((resource) => `The resource ${resource} is never used`),
    ];
}
