// Jest draws no styles and the browser reads CSS itself, so only this sees what a class becomes on a phone.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { platform } from './phone';

const COMPILE = `
  const { execFileSync } = require('node:child_process');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'app/global.css']);
  console.log(JSON.stringify(cssToReactNativeRuntime(css, cssToReactNativeRuntimeOptions).rules));`;

const rules = JSON.parse(
  execFileSync(process.execPath, ['-e', COMPILE], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: platform },
    encoding: 'utf8',
    stdio: 'pipe',
  }),
);

/** Tailwind takes any word of the source for a class, such as `filter` and `blur`. */
const classes = Object.entries(rules).filter(([name]) => name.includes('-'));
const namesOf = (isFaulty) => classes.filter(([, rule]) => isFaulty(rule)).map(([name]) => name);

test('every class has an effect on a phone', () => {
  expect(classes.length).toBeGreaterThan(100);
  const idle = namesOf(({ n: normal = [] }) => normal.every(({ d: declarations = [] }) => declarations.length === 0));
  expect(idle).toEqual([]);
});

test('no class would remount its element by being added later', () => {
  expect(namesOf(({ variables, animation, container }) => variables || animation || container)).toEqual([]);
});
