import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import type { Clock } from '../../server/src/gateways';

/** A running clock that tests and sample data can move. */
export interface AdjustableClock extends Clock {
    set(time: Date): void;
    advance(duration: Duration): void;
    reset(): void;
}

export function createAdjustableClock(): AdjustableClock {
    let offsetMs = 0;
    const clock: AdjustableClock = {
        now: () => new Date(Date.now() + offsetMs),
        set(time) {
            offsetMs = time.getTime() - Date.now();
        },
        advance: (duration) => clock.set(add(clock.now(), duration)),
        reset() {
            offsetMs = 0;
        }
    };
    return clock;
}
