import { parseSync, traverse } from '@babel/core';
import * as reanimated from 'react-native-reanimated';
import * as worklets from 'react-native-worklets';

// In jest and in a browser a worklet is an ordinary function. A phone rebuilds it on the UI thread from its code and
// the values that it captured when it was defined, and nothing else. This checks those two.

const UI_THREAD_GLOBALS = ['Math', 'Number', 'Infinity', 'undefined', 'setTimeout', 'requestAnimationFrame'];
const LIBRARY_WORKLETS = [reanimated.withTiming, worklets.scheduleOnRN];

function readCode(code) {
  const found = { globals: [], calledHere: new Set() };
  traverse(parseSync(`(${code})`, { configFile: false, babelrc: false }), {
    Program: ({ scope }) => void (found.globals = Object.keys(scope.globals)),
    ReferencedIdentifier({ node, parent }) {
      const isSentBack = parent.callee?.name === 'scheduleOnRN' && parent.arguments[0] === node;
      if (!isSentBack) found.calledHere.add(node.name);
    },
  });
  return found;
}

/** Whatever would fail on a phone's UI thread in this value, or in anything that it reaches. */
export function workletFaults(value, trail = 'worklet', seen = new Set()) {
  const isLeaf = Object(value) !== value || reanimated.isSharedValue(value) || LIBRARY_WORKLETS.includes(value);
  if (isLeaf || seen.has(value)) return [];
  seen.add(value);
  const faultsIn = ([name, part]) => workletFaults(part, `${trail} > ${name}`, seen);
  if (typeof value !== 'function') return Object.entries(value).flatMap(faultsIn);
  if (!value.__workletHash) return [`${trail} is not a worklet`];

  const { globals, calledHere } = readCode(value.__initData.code);
  const captured = Object.entries(value.__closure);
  return [
    ...globals.filter((name) => !UI_THREAD_GLOBALS.includes(name)).map((name) => `${trail} does not capture ${name}`),
    ...captured
      .filter(([, part]) => part === undefined)
      .map(([name]) => `${trail} captures ${name} before it is defined`),
    ...captured.filter(([name]) => calledHere.has(name)).flatMap(faultsIn),
  ];
}
