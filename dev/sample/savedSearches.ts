import type { Cast } from './members';
import type { Timeline } from './timeline';

export async function seedSavedSearches(_timeline: Timeline, _cast: Cast): Promise<void> {}
