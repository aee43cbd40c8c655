import fertilizers from './fertilizers.json' with { type: 'json' };

export const FERTILIZERS = fertilizers;

const fertilizersById = new Map(FERTILIZERS.map((fertilizer) => [fertilizer.id, fertilizer]));

export function getFertilizer(fertilizerId) {
  const fertilizer = fertilizersById.get(fertilizerId);
  if (!fertilizer) throw new RangeError(`Unknown fertilizerId: ${fertilizerId}`);
  return fertilizer;
}
