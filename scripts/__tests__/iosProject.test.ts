import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';

import appManifest from '../../app.json';
import packageManifest from '../../package.json';
import { listFiles } from '../listFiles';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');

const projectText = readText('ios/Tactus.xcodeproj/project.pbxproj');
const { objects } = parseProject(projectText);
const info = parsePlist(readText('ios/Tactus/Info.plist'));
const fontFiles = readdirSync('assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

function findObject(isa: string) {
  return Object.values(objects).find(object => object.isa === isa);
}

/** Joins the paths of the groups that lead to the object `id`. */
function resolvePath(id: string): string {
  const groupId = Object.keys(objects).find(key =>
    objects[key].children?.includes(id),
  );
  return path.join(
    groupId ? resolvePath(groupId) : 'ios',
    objects[id].path ?? '',
  );
}

function listPhaseFiles(isa: string): string[] {
  return findObject(isa)
    .files.map(id => resolvePath(objects[id].fileRef))
    .sort();
}

function readBuildSetting(name: string): Record<string, string> {
  const list = objects[findObject('PBXNativeTarget').buildConfigurationList];
  return Object.fromEntries(
    list.buildConfigurations.map(id => [
      objects[id].name,
      objects[id].buildSettings[name],
    ]),
  );
}

describe('the Xcode project', () => {
  it('refers only to objects that it defines', () => {
    const ids = projectText.match(/\b[0-9A-F]{24}\b/g);
    expect(ids.filter(id => !(id in objects))).toEqual([]);
  });

  it('compiles exactly the source files in ios/Tactus', () => {
    expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
      listFiles('ios/Tactus')
        .filter(file => /\.(swift|mm?)$/.test(file))
        .sort(),
    );
  });

  it('copies the fonts, the images and the privacy manifest', () => {
    expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual([
      ...fontFiles.map(name => `assets/fonts/${name}`),
      'ios/Tactus/Images.xcassets',
      'ios/Tactus/PrivacyInfo.xcprivacy',
    ]);
  });

  it('gives only the release build the store bundle identifier', () => {
    expect(readBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual({
      Debug: 'com.tactus.app.dev',
      Preview: 'com.tactus.app.dev',
      Release: 'com.tactus.app',
    });
  });

  it('has the version of package.json in every configuration', () => {
    const versions = Object.values(readBuildSetting('MARKETING_VERSION'));
    expect(new Set(versions)).toEqual(new Set([packageManifest.version]));
  });
});

describe('the iOS app', () => {
  it('starts the component that index.js registers', () => {
    expect(readText('ios/Tactus/AppDelegate.swift')).toContain(
      `withModuleName: "${appManifest.name}"`,
    );
  });

  it('registers every font', () => {
    expect(info.UIAppFonts).toEqual(fontFiles);
  });

  it('names a scene delegate, without which iOS 27 ends it at launch', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  it('opens .tactus files, as copies that an import may move', () => {
    const [type] = info.UTExportedTypeDeclarations;

    expect(type.UTTypeTagSpecification['public.filename-extension']).toEqual([
      'tactus',
    ]);
    expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      type.UTTypeIdentifier,
    ]);
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('includes the database that the app opens in backups', () => {
    const [, name] = /createAsyncStorage\('(\w+)'\)/.exec(
      readText('src/platform/storage.ts'),
    );

    expect(readText('ios/Tactus/SceneDelegate.swift')).toContain(
      `async-storage/databases/${name}"`,
    );
  });

  it('declares no tracking and no collected data', () => {
    expect(
      parsePlist(readText('ios/Tactus/PrivacyInfo.xcprivacy')),
    ).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])(
    'has every image of %s',
    imageSet => {
      const directory = `ios/Tactus/Images.xcassets/${imageSet}`;
      const { images } = JSON.parse(readText(`${directory}/Contents.json`));
      expect(
        images.filter(image => !existsSync(`${directory}/${image.filename}`)),
      ).toEqual([]);
    },
  );
});
