export const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };

const withDescendants = view => [view, ...view.children.flatMap(withDescendants)];

/** Stands in for Fabric: it keeps the native views that React commits, and sends them events. */
export function nativeViews() {
  const laidOut = new Set();
  let roots = [];
  let send;

  const all = () => roots.flatMap(withDescendants);
  const clone = (view, props, children) => ({
    ...view,
    props: { ...view.props, ...props },
    children,
  });

  function layOut() {
    for (const view of all().filter(({ tag, props }) => props.onLayout && !laidOut.has(tag))) {
      laidOut.add(view.tag);
      send(view.fiber, 'topLayout', { layout: WINDOW });
    }
  }

  return {
    all,
    send: (view, event, payload) => send(view.fiber, event, payload),
    textIn: view =>
      withDescendants(view)
        .flatMap(({ name, props }) => (name === 'RCTRawText' ? props.text : []))
        .join(' '),
    uiManager: {
      createNode: (tag, name, _root, props, fiber) => ({
        tag,
        name,
        props: { ...props },
        fiber,
        children: [],
      }),
      cloneNodeWithNewProps: (view, props) => clone(view, props, [...view.children]),
      cloneNodeWithNewChildren: view => clone(view, null, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot(_root, set) {
        roots = set;
        setImmediate(layOut);
      },
      registerEventHandler(handler) {
        send = handler;
      },
      dispatchCommand() {},
      setIsJSResponder() {},
      sendAccessibilityEvent() {},
    },
  };
}
