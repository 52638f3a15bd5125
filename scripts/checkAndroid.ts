import { generateSpecs } from './android/codegen';
import { checkModules } from './android/modules';
import { readProject } from './android/project';
import { checkClasses, checkResources } from './android/references';
import { buildRelease, checkRelease, megabytes } from './android/release';
import { checkSharedStrings } from './android/sharedStrings';
import { checkTargetSdk } from './android/targetSdk';
import { checkTheme } from './android/theme';

function report(subject: string, problems: string[]) {
    console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${subject}`);
    for (const problem of problems) {
        console.log(`       ${problem}`);
        process.exitCode = 1;
    }
}

const files = readProject();
const specs = generateSpecs();
report(`${specs.length} Kotlin modules against codegen`, checkModules(files, specs));
report('classes', checkClasses(files));
report('resources', checkResources(files));
report('strings shared with TypeScript', checkSharedStrings(files));
report('slider height and fonts', checkTheme(files));
report('targetSdk', checkTargetSdk(files));

const release = buildRelease();
report(
    `release bundle: ${megabytes(release.bytecodeBytes)} of Hermes bytecode`,
    checkRelease(release),
);
