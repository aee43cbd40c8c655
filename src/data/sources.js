import sources from './sources.json' with { type: 'json' };

/** The publications that crop rows cite, by id. */
export const SOURCES = sources;
