import { SETUP_STEPS, type PlatformOverview } from '@kho-zin/contract';
import type { Context } from '../../context';
import { getSettings } from '../settings';
import { findSetupProgress, getPlatformTotals } from './overview.repository';

export async function getPlatformOverview(context: Context): Promise<PlatformOverview> {
    const [settings, progress, totals] = await Promise.all([
        getSettings(context),
        findSetupProgress(context.db),
        getPlatformTotals(context.db)
    ]);
    const isStepComplete = { ...progress, hotline: settings.hotline !== null };
    return { ...totals, completedSetupSteps: SETUP_STEPS.filter((step) => isStepComplete[step]) };
}
