import type { Cast } from './members';
import type { Timeline } from './timeline';

export async function seedApplications(_timeline: Timeline, _cast: Cast): Promise<void> {}
