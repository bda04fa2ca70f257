import { useServices } from '../contexts/ServicesContext';
import type { Gateways } from '../gateways';

/** Returns the component that shows the system's date picker. */
export function useCalendar(): Gateways['Calendar'] {
    return useServices().gateways.Calendar;
}
