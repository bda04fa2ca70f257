import { useServices } from '../contexts/ServicesContext';

/** Returns a function that sends an unexpected error to the crash reports. */
export function useReportError(): (error: unknown) => void {
    return useServices().gateways.crashReports.reportError;
}
