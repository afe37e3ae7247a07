import { lenient } from './lenient.mjs';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Nothing is laid out: a view that stretches is given the screen or half of it, and any other a band. */
function frameOf({ props: { flex, flexGrow, position, top, bottom } }) {
  const fills = flex === 1 || (position === 'absolute' && top !== undefined && bottom !== undefined);
  return { ...SCREEN, height: fills ? SCREEN.height : flexGrow === 1 ? SCREEN.height / 2 : 100 };
}

/** Fabric's side of the screen: the tree of views that React commits, and the events that go back to it. */
export function createViews(runtime) {
  const viewOfNode = new WeakMap();
  const animatedProps = new Map();
  const laidOut = new Set();
  let mounted = [];
  let roots = [];
  let isStale = false;
  let dispatch;

  // Worklets copy a node, so it is a plain object of the app's runtime that holds only its tag.
  function nodeFor(view) {
    const node = new runtime.Object();
    node.tag = view.tag;
    viewOfNode.set(node, view);
    return node;
  }

  function clone(node, children, changedProps) {
    const view = viewOfNode.get(node);
    return nodeFor({
      ...view,
      props: changedProps ? { ...view.props, ...changedProps } : view.props,
      children: children ? children.map((child) => viewOfNode.get(child)) : [...view.children],
    });
  }

  function flatten(views, all = []) {
    for (const view of views) {
      all.push(view);
      flatten(view.children, all);
    }
    return all;
  }

  const send = (view, type, event) => dispatch(view.handle, type, { target: view.tag, ...event });

  return {
    uiManager: lenient({
      createNode: (tag, name, rootTag, props, handle) =>
        nodeFor({ tag, name, props: props ?? {}, handle, children: [] }),
      cloneNodeWithNewProps: (node, props) => clone(node, undefined, props),
      cloneNodeWithNewChildren: (node) => clone(node, []),
      cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, [], props),
      appendChild: (parent, child) => viewOfNode.get(parent).children.push(viewOfNode.get(child)),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(viewOfNode.get(child)),
      completeRoot(rootTag, set) {
        roots = set;
        isStale = true;
      },
      registerEventHandler: (handler) => (dispatch = handler),
      unstable_DefaultEventPriority: 0,
      unstable_DiscreteEventPriority: 1,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => 0,
    }),

    /** Puts the last commit on screen, and tells each new view that asks for it its size. */
    mount() {
      if (!isStale) return;
      isStale = false;
      mounted = flatten(roots);
      for (const view of mounted) {
        if (laidOut.has(view.tag)) continue;
        laidOut.add(view.tag);
        if (view.props.onLayout) send(view, 'topLayout', { layout: frameOf(view) });
        if (view.name === 'RNCSafeAreaProvider')
          send(view, 'topInsetsChange', { insets: INSETS, frame: SCREEN });
      }
    },

    animate: (tag, props) => animatedProps.set(tag, { ...animatedProps.get(tag), ...props }),
    animatedPropsOf: ({ tag }) => animatedProps.get(tag),
    all: () => mounted,
    within: (view) => flatten([view]),
    send,
  };
}
