import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT, run, toSlashes, withTempFolder } from './project';

export const BYTECODE_LIMIT_BYTES = 5_500_000;

const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};
const HERMESC = path.join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_PLATFORM[process.platform] ?? 'linux64-bin/hermesc',
);

export interface Release {
    bytecodeBytes: number;
    /** Every module in the bundle, by path from the project's root. */
    sources: string[];
}

/** Bundles and compiles the JavaScript as Gradle does for a release. */
export function buildRelease(): Release {
    return withTempFolder((folder) => {
        const bundle = path.join(folder, 'index.js');
        const map = `${bundle}.map`;
        const bytecode = path.join(folder, 'index.hbc');
        run(process.execPath, [
            'node_modules/react-native/cli.js',
            'bundle',
            '--platform=android',
            '--dev=false',
            '--minify=false',
            '--entry-file=index.js',
            `--bundle-output=${bundle}`,
            `--sourcemap-output=${map}`,
        ]);
        run(HERMESC, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, bundle]);

        const { sources } = JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] };
        return {
            bytecodeBytes: statSync(bytecode).size,
            sources: sources.map((source) => toSlashes(path.relative(ROOT, source))),
        };
    });
}

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

export function checkRelease({ bytecodeBytes, sources }: Release): string[] {
    const problems = sources
        .filter((source) => /^(dev|test|bench|scripts)\//.test(source))
        .map((source) => `The release bundle holds ${source}`);
    if (bytecodeBytes > BYTECODE_LIMIT_BYTES) {
        problems.push(`The bytecode is larger than ${megabytes(BYTECODE_LIMIT_BYTES)}`);
    }
    return problems;
}
