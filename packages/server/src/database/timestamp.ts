/** Timestamps are read as ISO 8601 strings, as the API gives them. */
export type Timestamp = string;
