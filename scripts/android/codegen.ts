import { readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { readFolder, run, textOf, withTempFolder } from './project';

export interface GeneratedSpec {
    className: string;
    java: string;
    /** The keys of the objects that it passes, which Java sees only as maps. */
    fields: string[];
}

function fieldsIn(node: unknown): string[] {
    if (typeof node !== 'object' || node === null) {
        return [];
    }
    const { properties = [] } = node as { properties?: { name: string }[] };
    return [...properties.map(({ name }) => name), ...Object.values(node).flatMap(fieldsIn)];
}

/** Runs React Native's codegen, as Gradle would. */
export function generateSpecs(): GeneratedSpec[] {
    return withTempFolder((folder) => {
        const schemaFile = path.join(folder, 'schema.json');
        run(process.execPath, [
            'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
            '--platform=android',
            schemaFile,
            codegenConfig.jsSrcsDir,
        ]);
        run(process.execPath, [
            'node_modules/react-native/scripts/generate-specs-cli.js',
            '--platform=android',
            `--schemaPath=${schemaFile}`,
            `--outputDir=${folder}`,
            `--libraryName=${codegenConfig.name}`,
            `--javaPackageName=${codegenConfig.android.javaPackageName}`,
            `--libraryType=${codegenConfig.type}`,
        ]);

        const classes = readFolder(folder, /\.java$/);
        const { modules } = JSON.parse(readFileSync(schemaFile, 'utf8')) as {
            modules: Record<string, unknown>;
        };
        return Object.entries(modules).map(([name, schema]) => ({
            className: `${name}Spec`,
            java: textOf(classes, `/${name}Spec.java`),
            fields: fieldsIn(schema),
        }));
    });
}
