import type { Timeline } from './timeline';

export async function topUpActivity(_timeline: Timeline): Promise<void> {}
