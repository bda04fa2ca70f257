import * as Sentry from '@sentry/react-native';

export interface CrashReportGateway {
    reportError: (error: unknown) => void;
}

function scrubException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
    return {
        // `value` is omitted, because an error message can quote what the user typed.
        type,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: {
            frames: stacktrace?.frames?.map(({ filename, function: functionName, lineno, colno, in_app }) => ({
                filename,
                function: functionName,
                lineno,
                colno,
                in_app
            }))
        }
    };
}

/** Copies an allowlist of fields, so that a field which a later SDK adds cannot carry personal data out. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
    const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
    const { os, device } = event.contexts ?? {};
    return {
        type,
        event_id,
        timestamp,
        platform,
        level,
        release,
        dist,
        environment,
        sdk,
        debug_meta,
        contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
        exception: { values: event.exception?.values?.map(scrubException) }
    };
}

/** Starts Sentry when `dsn` is set. Without it, reported errors are discarded. */
export function startCrashReports(dsn: string | undefined): CrashReportGateway {
    if (dsn) {
        Sentry.init({
            dsn,
            sendDefaultPii: false,
            // Breadcrumbs hold URLs with search text, and native crash reports do not pass through `beforeSend`.
            maxBreadcrumbs: 0,
            beforeBreadcrumb: () => null,
            enableCaptureFailedRequests: false,
            enableAutoSessionTracking: false,
            beforeSend: scrubEvent
        });
    }
    return { reportError: (error) => void Sentry.captureException(error) };
}
