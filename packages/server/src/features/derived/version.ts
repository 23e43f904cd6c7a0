/**
 * Raise this with any change to what a title or body yields for the search index or the links
 * table. Each wiki that was built at another version is then rebuilt at the next start.
 */
export const DERIVED_VERSION = 3;
