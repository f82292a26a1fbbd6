import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const APP = join(__dirname, '../ios/Spillo');
const read = (path) => readFileSync(join(APP, path), 'utf8');
const filesEnding = (suffix) => readdirSync(APP).filter((name) => name.endsWith(suffix));
const usageKeysIn = (path) =>
  read(path)
    .match(/NS\w+UsageDescription/g)
    .sort();

it('names a scene delegate that exists', () => {
  const [, name] = read('Info.plist').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );
  expect(read(`${name}.swift`)).toContain(`class ${name}: UIResponder, UIWindowSceneDelegate`);
});

test.each(filesEnding('.swift'))('lists %s among the sources to compile', (name) => {
  expect(read('../Spillo.xcodeproj/project.pbxproj')).toContain(`/* ${name} in Sources */,`);
});

test.each(filesEnding('.lproj'))('has every permission text in %s', (folder) => {
  const keys = usageKeysIn(`${folder}/InfoPlist.strings`);
  expect(keys).toEqual(usageKeysIn('Info.plist'));
  expect(keys).toContain('NSLocationAlwaysAndWhenInUseUsageDescription');
});
