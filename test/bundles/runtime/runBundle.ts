import { setTimeout as delay } from 'node:timers/promises';
import { runInContext } from 'node:vm';

import { noop } from 'es-toolkit';

import { createHermesContext, encodeInContext } from './createHermesContext';
import { createExpoGlobal, createTurboModules, type Device } from './nativeModules';
import { createViewTree, getText, type ViewNode } from './viewTree';
import type { Bundle } from '../findBundleViolations';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;
const ERROR_LOG_LEVEL = 3;

/** A `selector` is a view's testID, accessibility label or text. Each method waits until its condition holds. */
export interface AppDriver {
  tapView: (selector: string) => Promise<void>;
  expectView: (selector: string, expectedText?: RegExp) => Promise<ViewNode>;
  expectNoView: (selector: string) => Promise<unknown>;
}

function createTimers() {
  const timeouts = new Map<number, NodeJS.Timeout>();
  const registerTimeout = (timeout: NodeJS.Timeout) => timeouts.set(timeouts.size + 1, timeout).size;
  const clearTimer = (timerId: number) => clearTimeout(timeouts.get(timerId));
  return {
    clearAll: () => timeouts.forEach((timeout) => clearTimeout(timeout)),
    globals: {
      setTimeout: (callback: () => void, delayMs: number, ...parameters: []) =>
        registerTimeout(setTimeout(callback, delayMs, ...parameters)),
      setInterval: (callback: () => void, delayMs: number, ...parameters: []) =>
        registerTimeout(setInterval(callback, delayMs, ...parameters)),
      requestAnimationFrame: (callback: (nowMs: number) => void) =>
        registerTimeout(setTimeout(() => callback(performance.now()), 16)),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
      cancelAnimationFrame: clearTimer,
    },
  };
}

/**
 * Launches a native `bundle` on `device` and calls `runScenario`. Also rejects when the app throws, leaves a
 * rejection unhandled or calls `console.error`.
 */
export async function runBundle(
  bundle: Pick<Bundle, 'name' | 'code'>,
  device: Device,
  runScenario: (app: AppDriver) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const reportError = (error: unknown) => void errors.push(error);
  const { uiManager, listNodes, tapNode } = createViewTree();
  const timers = createTimers();
  const context = createHermesContext();
  Object.assign(context, timers.globals, {
    RN$Bridgeless: true,
    RN$registerCallableModule: noop,
    __nativeComponentRegistry__hasComponent: () => true,
    expo: createExpoGlobal(device, encodeInContext(device.pickedFileText, context)),
    nativeFabricUIManager: uiManager,
    nativeLoggingHook: (message: string, level: number) => level >= ERROR_LOG_LEVEL && reportError(message),
    nativeModuleProxy: createTurboModules(device, uiManager),
    nativePerformanceNow: () => performance.now(),
    RN$handleException(error: unknown) {
      reportError(error);
      return true;
    },
  });

  /** The last match is on the topmost screen or sheet. */
  function findView(selector: string): ViewNode | undefined {
    return listNodes().findLast(({ props, children }) =>
      [props.testID, props.accessibilityLabel, children[0]?.props.text].includes(selector),
    );
  }

  async function waitForResult<Result>(
    getResult: () => Result | false | undefined,
    failureMessage: string,
  ): Promise<Result> {
    const deadlineMs = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      await delay(POLL_INTERVAL_MS);
      if (errors.length > 0) throw errors[0];
      const result = getResult();
      if (result) return result;
    }
    const texts = listNodes()
      .filter(({ props }) => props.text)
      .map(getText);
    throw new Error(`${failureMessage}. Rendered text: ${texts.join(' | ')}`);
  }

  function expectView(selector: string, expectedText = /^/): Promise<ViewNode> {
    return waitForResult(() => {
      const view = findView(selector);
      return view && expectedText.test(getText(view)) && view;
    }, `No view matches "${selector}" ${expectedText}`);
  }

  // Node also emits this event for an unhandled rejection.
  process.on('uncaughtException', reportError);
  try {
    runInContext(bundle.code, context, { filename: bundle.name, displayErrors: false });
    runInContext(
      "RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true })",
      context,
      { displayErrors: false },
    );
    await runScenario({
      expectView,
      expectNoView: (selector) =>
        waitForResult(() => !findView(selector), `A view still matches "${selector}"`),
      tapView: async (selector) => tapNode(await expectView(selector)),
    });
  } finally {
    timers.clearAll();
    process.off('uncaughtException', reportError);
  }
}
