// No compiler compares the names that JavaScript and Kotlin pass as strings, and
// a mismatch is a silent map.
import {readFileSync} from 'node:fs';

const read = (path: string) => readFileSync(path, 'utf8');
const kotlin = (name: string) =>
  read(`android/app/src/main/java/app/hereabouts/${name}.kt`);

const viewSpec = read('specs/HoverSurfaceNativeComponent.ts');
const moduleSpec = read('specs/NativeTalkBackAndroid.ts');
const {codegenConfig} = JSON.parse(read('package.json'));

/** The groups of every match. Finding none is an error, not a pass. */
function findAll(pattern: RegExp, source: string) {
  const matches = [...source.matchAll(pattern)].map(match => match.slice(1));
  if (matches.length === 0) {
    throw new Error(`Nothing matches ${pattern}`);
  }
  return matches;
}

it('gives the view the name in its spec', () => {
  const [[name]] = findAll(/codegenNativeComponent<\w+>\('(\w+)'/g, viewSpec);

  expect(kotlin('talkback/HoverSurfaceManager')).toContain(
    `getName(): String = "${name}"`,
  );
});

it('sends the event under the name that React Native derives from the prop', () => {
  const [[event]] = findAll(/on(\w+)\?: \S+DirectEventHandler/g, viewSpec);

  expect(kotlin('talkback/HoverSurfaceView')).toContain(
    `getEventName(): String = "top${event}"`,
  );
});

it('sends exactly the fields in the spec, with their types', () => {
  const [[payload]] = findAll(/Event = Readonly<\{([^}]+)\}>/g, viewSpec);
  const view = kotlin('talkback/HoverSurfaceView');

  const declared = findAll(/(\w+): (?:CodegenTypes\.)?(\w+)/g, payload).map(
    ([field, type]) => [field, type.toLowerCase()],
  );
  const sent = findAll(/\.put(\w+)\("(\w+)"/g, view).map(([type, field]) => [
    field,
    type.toLowerCase(),
  ]);

  expect(sent).toEqual(declared);
});

it('implements each method of the module', () => {
  const module = kotlin('talkback/TalkBackModule');

  expect(findAll(/override fun (\w+)\(promise: Promise\)/g, module)).toEqual(
    findAll(/(\w+)\(\): Promise</g, moduleSpec),
  );
});

it('imports the base class from the package that codegen writes', () => {
  expect(kotlin('talkback/TalkBackModule')).toContain(
    `import ${codegenConfig.android.javaPackageName}.NativeTalkBackAndroidSpec`,
  );
});

it.each([
  ['talkback/TalkBackPackage', 'listOf(HoverSurfaceManager())'],
  ['talkback/TalkBackPackage', 'TalkBackModule(reactContext)'],
  ['MainApplication', 'add(TalkBackPackage())'],
])('has %s register %s', (file, registration) => {
  expect(kotlin(file)).toContain(registration);
});
