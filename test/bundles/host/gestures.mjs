const [UNDETERMINED, BEGAN, ACTIVE, END] = [0, 2, 4, 5];

/** The gesture handler's native module, which knows the view that each tap handler listens on. */
export function createGestures(emit) {
  const tapHandlers = new Set();
  const handlerOfView = new Map();
  return {
    module: {
      install: () => true,
      createGestureHandler: (name, handlerTag) => name === 'TapGestureHandler' && tapHandlers.add(handlerTag),
      attachGestureHandler: (handlerTag, viewTag) =>
        tapHandlers.has(handlerTag) && handlerOfView.set(viewTag, handlerTag),
      dropGestureHandler: (handlerTag) => tapHandlers.delete(handlerTag),
    },

    listensTo: (view) => tapHandlers.has(handlerOfView.get(view.tag)),

    tap(view) {
      const handlerTag = handlerOfView.get(view.tag);
      let oldState = UNDETERMINED;
      for (const state of [BEGAN, ACTIVE, END]) {
        emit('onGestureHandlerStateChange', { handlerTag, oldState, state });
        oldState = state;
      }
    },
  };
}
