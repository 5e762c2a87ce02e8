import { readFileSync } from 'node:fs';

function loadFocusMode(linkedModules) {
  jest.resetModules();
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: (name) => linkedModules[name] ?? null,
  }));
  return jest.requireActual('@/services/phone/focusMode').phoneFocusMode;
}

function findNames(path, pattern) {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, name]) => name);
}

const SWIFT_MODULE_PATH = 'modules/focus-mode/ios/FocusModeModule.swift';

test('is null if the native module is not linked', () => {
  expect(loadFocusMode({})).toBeNull();
});

test('finds the native module under the name that the Swift source registers', () => {
  const [moduleName] = findNames(SWIFT_MODULE_PATH, /\bName\("(\w+)"\)/g);
  const nativeModule = {};

  expect(loadFocusMode({ [moduleName]: nativeModule })).toBe(nativeModule);
});

test('the Swift source defines the methods of the FocusMode interface', () => {
  const interfaceMethods = findNames('services/interfaces/focusMode.ts', /^ {2}(\w+)\(/gm);

  expect(interfaceMethods).toContain('clearShield');
  expect(findNames(SWIFT_MODULE_PATH, /AsyncFunction\("(\w+)"\)/g)).toEqual(interfaceMethods);
});
