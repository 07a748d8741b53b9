/**
 * Connects the controls, the simulation and the views without React state. Controls write input,
 * the owner of the simulation takes it once a step and publishes a snapshot
 * (`{ scope, timeMs, lesion, effects }`), and views subscribe to the snapshots.
 */
export function createScopeChannel() {
  const listeners = new Set();
  let snapshot = null;
  let heldMotions = [];
  let rotationDeltaDeg = 0;
  let angulationDeltaDeg = 0;

  /** Releases `motion`, or every held motion when it is omitted. */
  function release(motion) {
    heldMotions = motion ? heldMotions.filter((heldMotion) => heldMotion !== motion) : [];
  }

  return {
    rotate(deltaDeg) {
      rotationDeltaDeg += deltaDeg;
    },
    angulate(deltaDeg) {
      angulationDeltaDeg += deltaDeg;
    },
    /** Holds `motion` ('advance' or 'withdraw'). While both are held, the later one applies. */
    hold(motion) {
      release(motion);
      heldMotions.push(motion);
    },
    release,

    /** Returns the input for one step and clears the accumulated deltas. */
    takeInput() {
      const motion = heldMotions[heldMotions.length - 1] ?? null;
      const input = { motion, rotationDeltaDeg, angulationDeltaDeg };
      rotationDeltaDeg = 0;
      angulationDeltaDeg = 0;
      return input;
    },
    /** Releases every held motion and drops the deltas that no step has taken. */
    clearInput() {
      release();
      rotationDeltaDeg = 0;
      angulationDeltaDeg = 0;
    },
    /** Returns the published angles plus the deltas that no step has taken yet. */
    getCommandedAngles: () => ({
      rotationDeg: (snapshot?.scope.rotationDeg ?? 0) + rotationDeltaDeg,
      angulationDeg: (snapshot?.scope.angulationDeg ?? 0) + angulationDeltaDeg,
    }),

    publish(nextSnapshot) {
      snapshot = nextSnapshot;
      listeners.forEach((listener) => listener(snapshot));
    },
    /** Returns the last published snapshot, or null before the first. */
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
