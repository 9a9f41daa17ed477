// The events of react-native-gesture-handler for a pan gesture whose callbacks are worklets.
const STATE = { undetermined: 0, began: 2, active: 4, end: 5 }
const TOUCHES_DOWN = 1

export interface Point {
  x: number
  y: number
}

/** Returns event names and payloads for one finger that moves through `positions`, two or more. */
export function createPanEvents(handlerTag: number, positions: Point[]): [string, object][] {
  const [start, ...moves] = positions
  const touches = [{ id: 0, ...start }]

  function createEvent(name: string, { x, y }: Point, fields: object): [string, object] {
    const handlerData = {
      x,
      y,
      translationX: x - start.x,
      translationY: y - start.y,
      velocityX: 0,
      velocityY: 0,
      numberOfPointers: 1,
    }
    return [`GestureHandlerReanimated${name}`, { handlerTag, handlerData, ...fields }]
  }

  return [
    createEvent("TouchEvent", start, {
      eventType: TOUCHES_DOWN,
      numberOfTouches: 1,
      allTouches: touches,
      changedTouches: touches,
    }),
    createEvent("StateChange", start, { oldState: STATE.undetermined, state: STATE.began }),
    createEvent("StateChange", moves[0], { oldState: STATE.began, state: STATE.active }),
    ...moves.map(position => createEvent("Event", position, { state: STATE.active })),
    createEvent("StateChange", moves[moves.length - 1], {
      oldState: STATE.active,
      state: STATE.end,
    }),
  ]
}
