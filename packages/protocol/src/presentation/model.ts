// What a body shows, as plain data. The app and the public pages draw this and decide nothing.

export type Block =
  | { kind: "paragraph"; spans: Span[] }
  | Heading
  | { kind: "code-block"; text: string }
  | { kind: "quote"; blocks: Block[] }
  | { kind: "rule" }
  | List
  | Table;

interface Heading {
  kind: "heading";
  /** Its level on the page, from 2 to 6, which depends on where the body stands. */
  level: number;
  spans: Span[];
}

export interface List {
  kind: "list";
  /** The first item's number, or null for bullets. */
  start: number | null;
  /** Whether it was written with no blank lines. */
  tight: boolean;
  items: ListItem[];
}

export interface ListItem {
  kind: "item";
  task: "open" | "done" | null;
  blocks: Block[];
}

export interface Table {
  kind: "table";
  head: Row;
  rows: Row[];
}

export interface Row {
  kind: "row";
  cells: Cell[];
}

export interface Cell {
  kind: "cell";
  align: "center" | "right" | null;
  spans: Span[];
}

export type Span =
  | { kind: "text"; text: string }
  | { kind: "code"; text: string }
  | { kind: "break" }
  | { kind: "strong"; spans: Span[] }
  | { kind: "italic"; spans: Span[] }
  | { kind: "struck"; spans: Span[] }
  | Link
  | NodeLink
  | Image;

export interface Link {
  kind: "link";
  destination: Destination;
  /** The tooltip. */
  title: string | null;
  spans: Span[];
}

export type Destination =
  | { kind: "outside"; url: string }
  | { kind: "node"; id: string; anchor?: string | undefined }
  | { kind: "public-page"; path: string }
  | { kind: "heading"; anchor: string };

/** Titles change while a body doesn't, so `resolveNodeLink` adds them when the link is drawn. */
export interface NodeLink {
  kind: "node-link";
  id: string;
  /** Empty for a link that shows its target's title. */
  label: string;
}

export interface Image {
  kind: "image";
  url: string;
  alt: string;
  loading: { when: "at-once" } | { when: "on-request"; host: string } | { when: "never" };
}

/** Where a body is shown. */
export interface Surroundings {
  /** The level of the heading that it stands under. */
  level: number;
  /** The server's origin, by which its own addresses are known. */
  origin: string;
  audience: "members" | "public";
}
