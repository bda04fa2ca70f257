import type { ErrorDefinitions } from '../core';

export const pointsErrors = {
    insufficient_points: { status: 409, vi: 'Số dư điểm không đủ.', en: 'The points balance is too low.' }
} satisfies ErrorDefinitions;
