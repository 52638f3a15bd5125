import path from 'node:path';
import type { GeneratedSpec } from './codegen';
import { captures, type Files, filesEnding, notIn, textOf } from './project';

const KOTLIN_TYPES: Record<string, string> = { void: 'Unit', double: 'Double', boolean: 'Boolean' };
const INHERITED = ['invalidate(): Unit'];

const signature = (name: string, parameters: string[], result: string) =>
    `${name}(${parameters.join(', ')}): ${result}`;

/** `@Nullable String id` gives `id` and `String?`. */
function fromJava(declaration: string) {
    const [name = '', type = '', nullable] = declaration.trim().split(' ').reverse();
    return { name, type: (KOTLIN_TYPES[type] ?? type) + (nullable ? '?' : '') };
}

const splitParameters = (list: string) =>
    list
        .split(',')
        .map((parameter) => parameter.trim())
        .filter(Boolean);

const abstractMethods = (java: string) =>
    [...java.matchAll(/public abstract ([^(\n]+)\((.*)\);/g)].map(([, head = '', list = '']) => {
        const method = fromJava(head);
        const parameters = splitParameters(list)
            .map(fromJava)
            .map(({ name, type }) => `${name}: ${type}`);
        return signature(method.name, parameters, method.type);
    });

// ktlint fixes the indent, so four spaces mean the module's own methods and not a listener's.
const overrides = (kotlin: string) =>
    [...kotlin.matchAll(/^ {4}override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/gm)].map(
        ([, name = '', list = '', result = 'Unit']) =>
            signature(name, splitParameters(list), result),
    );

function checkModule(files: Files, { className, java, fields }: GeneratedSpec): string[] {
    const sources = filesEnding(files, '.kt');
    const found = sources.find(([, text]) => text.includes(` ${className}(`));
    if (!found) {
        return [`No Kotlin class extends ${className}`];
    }
    const [file, kotlin] = found;
    const { dir, name: module } = path.posix.parse(file);
    const wanted = abstractMethods(java);
    const written = overrides(kotlin);
    const events = captures(java, /(emitOn\w+)/g);
    const emitted = captures(kotlin, /(emitOn\w+)/g);
    const keys = sources
        .filter(([name]) => name.startsWith(`${dir}/`))
        .flatMap(([, text]) => captures(text, /"(\w+)"/g));
    const registered = textOf(files, '/ThumbwheelPackage.kt').includes(
        `${className}.NAME to ::${module}`,
    );

    return [
        ...notIn(wanted, written).map((method) => `does not override ${method}`),
        ...notIn(written, [...wanted, ...INHERITED]).map((method) => `has no spec for ${method}`),
        ...notIn(events, emitted).map((event) => `never calls ${event}`),
        ...notIn(emitted, events).map((event) => `has no spec for ${event}`),
        ...notIn(fields, keys).map((field) => `never names the field "${field}"`),
        ...(registered ? [] : ['is not registered in ThumbwheelPackage']),
    ].map((problem) => `${module} ${problem}`);
}

export function checkModules(files: Files, specs: GeneratedSpec[]): string[] {
    const imported = captures(textOf(files, '.kt'), /^import com\.thumbwheel\.specs\.(\w+)/gm);
    const generated = specs.map(({ className }) => className);
    return [
        ...notIn(imported, generated).map((name) => `Codegen does not generate ${name}`),
        ...specs.flatMap((spec) => checkModule(files, spec)),
    ];
}
