import type { Page } from '@playwright/test';

const STALL_EVENT_TYPE = 'stall-listener-streams';

/**
 * Call it before `page.goto`. The returned function makes the open Firestore listener streams deliver
 * nothing more, without an error or an end, as a connection does that a network has dropped silently.
 */
export async function interceptListenerStreams(page: Page): Promise<() => Promise<void>> {
  await page.addInitScript((eventType) => {
    const sendRequest = fetch;
    window.fetch = async (...parameters) => {
      let stallPromise: Promise<never> | undefined;
      addEventListener(eventType, () => {
        stallPromise = new Promise(() => undefined);
      });
      const response = await sendRequest(...parameters);
      // Only the request that streams the server's messages has this RID.
      if (!/\/Listen\/channel\?.*RID=rpc/.test(response.url)) return response;
      const transformStream = new TransformStream({
        async transform(chunk, controller) {
          await stallPromise;
          controller.enqueue(chunk);
        },
        flush: () => stallPromise,
      });
      return new Response(response.body?.pipeThrough(transformStream), response);
    };
  }, STALL_EVENT_TYPE);
  return () => page.evaluate((eventType) => void dispatchEvent(new Event(eventType)), STALL_EVENT_TYPE);
}
