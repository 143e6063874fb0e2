import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';

import appManifest from '../../app.json';
import packageManifest from '../../package.json';
import { listFiles } from '../listFiles';

const SOURCE_DIRECTORY = 'android/app/src';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');

function parseXml(filePath: string): Document {
  const errorHandler = (message: string) => {
    throw new Error(`${filePath}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(readText(filePath));
}

/** A values file defines one resource an element; any other file is one resource. */
function listResourceNames(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return Array.from(parseXml(filePath).getElementsByTagName('*')).map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

function listRemovedPermissions(sourceSet: string): string[] {
  const manifest = parseXml(
    `${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`,
  );
  return Array.from(manifest.getElementsByTagName('uses-permission'))
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));
}

function listAttributes(
  parent: Document | Element,
  tagName: string,
  name: string,
) {
  return Array.from(parent.getElementsByTagName(tagName)).map(element =>
    element.getAttribute(name),
  );
}

describe('the Android app', () => {
  it('starts the component that index.js registers', () => {
    expect(
      readText(`${SOURCE_DIRECTORY}/main/java/com/tactus/app/MainActivity.kt`),
    ).toContain(`getMainComponentName(): String = "${appManifest.name}"`);
  });

  it('has the version of package.json', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${packageManifest.version}"`,
    );
  });

  it('removes the storage and network permissions from the release', () => {
    expect(['main', 'release'].flatMap(listRemovedPermissions)).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.INTERNET',
    ]);
  });

  const manifest = parseXml(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`);

  it.each([
    ['cloud-backup', ['async-storage']],
    ['device-transfer', ['async-storage', 'samples']],
  ])('allows a %s of %j', (tagName, expectedPaths) => {
    const rules = parseXml(
      `${SOURCE_DIRECTORY}/main/res/xml/data_extraction_rules.xml`,
    );

    expect(
      listAttributes(manifest, 'application', 'android:allowBackup'),
    ).toEqual(['true']);
    expect(
      listAttributes(rules.getElementsByTagName(tagName)[0], 'include', 'path'),
    ).toEqual(expectedPaths);
  });

  it('opens a file that a messenger gives a generic type', () => {
    expect(listAttributes(manifest, 'data', 'android:mimeType')).toContain(
      'application/octet-stream',
    );
  });

  it('keeps Play’s purchase sheet open when the launcher brings the app back', () => {
    expect(listAttributes(manifest, 'activity', 'android:launchMode')).toEqual([
      'singleTop',
      '',
    ]);
  });

  it('refers only to resources that it defines', () => {
    const definedNames = listFiles(`${SOURCE_DIRECTORY}/main/res`).flatMap(
      listResourceNames,
    );
    const usedNames = listFiles(SOURCE_DIRECTORY)
      .filter(file => file.endsWith('.xml'))
      .flatMap(file => String(parseXml(file)).match(/@\w+\/\w+/g) ?? []);

    expect(usedNames).toContain('@mipmap/ic_launcher');
    expect(definedNames).toEqual(expect.arrayContaining(usedNames));
  });
});
