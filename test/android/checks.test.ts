import { generateSpecs } from '../../scripts/android/codegen';
import { checkModules } from '../../scripts/android/modules';
import { filesEnding, readProject } from '../../scripts/android/project';
import { checkClasses, checkResources } from '../../scripts/android/references';
import { BYTECODE_LIMIT_BYTES, checkRelease } from '../../scripts/android/release';
import { checkSharedStrings } from '../../scripts/android/sharedStrings';
import { checkTargetSdk } from '../../scripts/android/targetSdk';
import { checkTheme } from '../../scripts/android/theme';

const project = readProject();
const specs = generateSpecs();

const problemsIn = (files) => [
    ...checkModules(files, specs),
    ...[checkClasses, checkResources, checkSharedStrings, checkTargetSdk, checkTheme].flatMap(
        (check) => check(files),
    ),
];

const MANIFEST = 'main/AndroidManifest.xml';

test('the project as it stands has no problems', () => {
    expect(problemsIn(project)).toEqual([]);
});

test.each([
    ['StreamsModule.kt', 'steps: Double', 'steps: Int', 'does not override writeSteps'],
    ['ControlModule.kt', 'takeAction(): String?', 'takeAction(): String', 'override takeAction'],
    ['ShadeModule.kt', 'tapAction: String?', 'tapAction: String', 'does not override post'],
    ['MotionModule.kt', 'fun invalidate', 'fun dispose', 'has no spec for dispose'],
    ['BoostModule.kt', 'emitOnLost', 'emitOnGone', 'never calls emitOnLost'],
    ['BoostModule.kt', ' NativeBoostSpec(', ' Other(', 'No Kotlin class extends NativeBoostSpec'],
    ['BoostModule.kt', 'specs.NativeBoostSpec', 'specs.NativeGainSpec', 'generate NativeGainSpec'],
    ['ScreenGeometry.kt', '"density"', '"scale"', 'never names the field "density"'],
    ['ThumbwheelPackage.kt', '::BoostModule', '::AppsModule', 'BoostModule is not registered'],
    [MANIFEST, '.tile.ButtonTile', '.ButtonTile', 'names a missing com.thumbwheel.ButtonTile'],
    [MANIFEST, /<receiver android:name=".clock.*/, '', 'leaves out com.thumbwheel.clock'],
    ['VolumeWidget.kt', 'fun redrawWidgets', 'fun redraw', 'imports a missing'],
    [MANIFEST, '</queries>', '', 'not well-formed'],
    [MANIFEST, '@style/SplashTheme', '@style/Splash', 'style/Splash does not exist'],
    ['VolumeWidget.kt', 'R.id.widget_up', 'R.id.up', 'id/up does not exist'],
    ['values/colors.xml', /.*"ink".*/, '', 'color/ink does not exist'],
    ['layout/volume_widget.xml', 'ic_minus', 'ic_plus', 'drawable/ic_minus is never used'],
    ['values/styles.xml', /.*"seekBarStyle".*/, '', 'touch target is not 48 dp'],
    ['values/styles.xml', 'minHeight">48dp', 'minHeight">18dp', 'touch target is not 48 dp'],
    ['android/build.gradle', 'targetSdkVersion = 36', 'targetSdkVersion = 37', 'must stay 36'],
    ['app/build.gradle', 'rootProject.ext.targetSdkVersion', '37', 'must stay 36'],
    ['app/build.gradle', 'Id = "com.thumbwheel"', 'Id = "com.wheel"', 'package "com.wheel"'],
    ['ServiceAction.kt', '"widgetUp"', '"up"', 'Android lacks the action "widgetUp"'],
    ['index.js', "'ThumbwheelOverlay'", "'Overlay'", 'Android lacks the root "Overlay"'],
    ['ShadeEntry.kt', '"controls"', '"service"', 'the notification "controls"'],
    ['StreamsModule.kt', '"ring"', '"ringer"', 'the stream "ring"'],
    ['StreamsModule.kt', '"silent"', '"mute"', 'the ringer mode "silent"'],
    ['StreamsModule.kt', '"prev"', '"previous"', 'the media key "prev"'],
    ['Accesses.kt', '"dnd"', '"zen"', 'the access "dnd"'],
    ['SettingsPages.kt', '"sound"', '"audio"', 'the settings page "sound"'],
])('%s fails with %s changed to "%s"', (ending, sound, broken, problem) => {
    const [[file, text]] = filesEnding(project, ending);
    const files = new Map(project).set(file, text.replace(sound, broken));
    expect(problemsIn(files)).toContainEqual(expect.stringContaining(problem));
});

test('a release fails with a stand-in inside it, or past the size limit', () => {
    const sound = { bytecodeBytes: BYTECODE_LIMIT_BYTES, sources: ['node_modules/a/test/b.js'] };
    expect(checkRelease(sound)).toEqual([]);
    expect(checkRelease({ ...sound, sources: ['dev/a.ts', 'test/b.ts'] })).toHaveLength(2);
    expect(checkRelease({ ...sound, bytecodeBytes: BYTECODE_LIMIT_BYTES + 1 })).toHaveLength(1);
});
