import { noop } from 'es-toolkit';

import { createStubModule } from './stubs';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
/** There is no layout engine, so every view reports this frame. */
const FRAME = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
export const SAFE_AREA_METRICS = { frame: FRAME, insets: { top: 47, right: 0, bottom: 34, left: 0 } };
/** The difference between the timestamps of consecutive taps, which must not form a double tap. */
const TAP_INTERVAL_MS = 1_000;

type Props = Record<string, unknown>;

export interface ViewNode {
  tag: number;
  props: Props;
  children: ViewNode[];
  instanceHandle: unknown;
}

/** Omits the invisible characters that control line breaks. */
export function getText({ props, children }: ViewNode): string {
  return typeof props.text === 'string'
    ? props.text.replace(/[\u2060\ufeff]/g, '')
    : children.map(getText).join('');
}

function flattenNodes(nodes: ViewNode[]): ViewNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
}

function cloneNode(node: ViewNode, children: ViewNode[], changedProps?: Props): ViewNode {
  return { ...node, children: [...children], props: { ...node.props, ...changedProps } };
}

/** Implements `nativeFabricUIManager`, through which React Native's renderer commits views and receives events. */
export function createViewTree() {
  let rootNodes: ViewNode[] = [];
  let dispatchEvent: (instanceHandle: unknown, eventType: string, payload: object) => void = noop;
  let tapCount = 0;
  const measuredTags = new Set<number>();

  function dispatchLayoutEvents() {
    for (const { tag, props, instanceHandle } of flattenNodes(rootNodes)) {
      if (!props.onLayout || measuredTags.has(tag)) continue;
      measuredTags.add(tag);
      dispatchEvent(instanceHandle, 'topLayout', { target: tag, layout: FRAME });
    }
  }

  function tapNode({ tag, instanceHandle }: ViewNode) {
    tapCount += 1;
    const touch = { identifier: 0, target: tag, pageX: 1, pageY: 1, timestamp: tapCount * TAP_INTERVAL_MS };
    dispatchEvent(instanceHandle, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    dispatchEvent(instanceHandle, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  }

  const reportFrame = (callback: (...values: number[]) => void) =>
    callback(0, 0, FRAME.width, FRAME.height, 0, 0);

  const uiManager = createStubModule({
    createNode: (
      tag: number,
      _viewName: string,
      _rootTag: number,
      props: Props | null,
      instanceHandle: unknown,
    ): ViewNode => ({ tag, props: props ?? {}, children: [], instanceHandle }),
    cloneNodeWithNewProps: (node: ViewNode, props: Props) => cloneNode(node, node.children, props),
    cloneNodeWithNewChildren: (node: ViewNode) => cloneNode(node, []),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: Props) => cloneNode(node, [], props),
    appendChild: (parent: ViewNode, child: ViewNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet: ViewNode[], child: ViewNode) => childSet.push(child),
    completeRoot(_rootTag: number, childSet: ViewNode[]) {
      rootNodes = childSet;
      setImmediate(dispatchLayoutEvents);
    },
    measure: (_node: ViewNode, callback: () => void) => reportFrame(callback),
    measureInWindow: (_node: ViewNode, callback: () => void) => reportFrame(callback),
    measureLayout: (_node: ViewNode, _ancestor: ViewNode, _onFailure: unknown, callback: () => void) =>
      reportFrame(callback),
    registerEventHandler: (handler: typeof dispatchEvent) => (dispatchEvent = handler),
  });

  return { uiManager, tapNode, listNodes: () => flattenNodes(rootNodes) };
}
