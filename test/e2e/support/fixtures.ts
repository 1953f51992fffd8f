import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { stack } from './stack';
import { separateTapTimestamps } from './touch';
import {
  createProviderControl,
  type ProviderControl,
} from '../../../dev/fake-providers/control/createProviderControl';

const FAILED_REQUEST_PATTERN = /^Failed to load resource/;
const METRO_SOCKET_PATTERN = /\/(hot|message)(\?|$)/;

interface ConsoleErrors {
  /** Accepts the errors that Chromium logs for a failed request or a 4xx or 5xx response. */
  allowFailedRequests: () => void;
  allowMessages: (pattern: RegExp) => void;
  watchContext: (context: BrowserContext) => void;
}

interface Fixtures {
  /** Fails the test on a console error or an uncaught exception that the test has not allowed. */
  consoleErrors: ConsoleErrors;
  /** Injects provider faults, and removes them after the test. */
  providers: ProviderControl;
  /** Opens a page with its own storage and the options of `page`, as a second phone. */
  openIsolatedPage: (options?: BrowserContextOptions) => Promise<Page>;
}

async function prepareContext(context: BrowserContext, consoleErrors: ConsoleErrors): Promise<void> {
  consoleErrors.watchContext(context);
  await separateTapTimestamps(context);
  // A mocked socket opens but receives nothing, so an edit to the source cannot reload a page mid-test.
  if (stack.isAlreadyRunning) await context.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);
}

export const test = baseTest.extend<Fixtures>({
  consoleErrors: async ({}, provide) => {
    const messages: string[] = [];
    const allowedPatterns: RegExp[] = [];
    await provide({
      allowFailedRequests: () => allowedPatterns.push(FAILED_REQUEST_PATTERN),
      allowMessages: (pattern) => allowedPatterns.push(pattern),
      watchContext(context) {
        context.on('weberror', (webError) => messages.push(`Uncaught ${String(webError.error())}`));
        context.on('console', (message) => {
          if (message.type() === 'error') messages.push(`${message.text()} (${message.location().url})`);
        });
      },
    });
    const unexpectedMessages = messages.filter(
      (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
    );
    expect(unexpectedMessages, 'Console errors and uncaught exceptions').toEqual([]);
  },

  context: async ({ context, consoleErrors }, provide) => {
    await prepareContext(context, consoleErrors);
    await provide(context);
  },

  providers: async ({}, provide) => {
    const control = createProviderControl(stack.fakeProvidersUrl);
    await provide(control);
    await control.removeFaults();
  },

  openIsolatedPage: async ({ browser, consoleErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepareContext(context, consoleErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
