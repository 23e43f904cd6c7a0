// What a body shows, as plain data. The app and the public pages draw this and decide nothing.

export type Block =
  | { kind: "paragraph"; spans: Span[] }
  | Heading
  | CodeBlock
  | Diagram
  | { kind: "formula-block"; tex: string }
  | { kind: "quote"; blocks: Block[] }
  | Callout
  | Details
  | { kind: "rule" }
  | List
  | Table
  | Properties
  | Footnotes
  | Anchor;

export interface Heading {
  kind: "heading";
  /** Its level on the page, from 2 to 6, which depends on where the body stands. */
  level: number;
  spans: Span[];
}

export interface CodeBlock {
  kind: "code-block";
  text: string;
  /** The fence's first word, in lower case. */
  language: string | null;
}

/** A `mermaid` block. One that can't be drawn is shown as code. */
export interface Diagram {
  kind: "diagram";
  text: string;
}

export type CalloutType =
  | "note"
  | "abstract"
  | "info"
  | "todo"
  | "tip"
  | "important"
  | "success"
  | "question"
  | "warning"
  | "caution"
  | "failure"
  | "danger"
  | "bug"
  | "example"
  | "quote";

export interface Callout {
  kind: "callout";
  type: CalloutType;
  /** Without spans, the type's name stands for it. */
  title: Title;
  /** Null where it doesn't fold. */
  open: boolean | null;
  blocks: Block[];
}

export interface Details {
  kind: "details";
  title: Title;
  open: boolean;
  blocks: Block[];
}

export interface Title {
  kind: "title";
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
  /** One that is written in tags may have none. */
  head: Row | null;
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

/** The front matter that opens a body. */
export interface Properties {
  kind: "properties";
  /** Open where the body has nothing else. */
  open: boolean;
  items: Property[];
}

export interface Property {
  kind: "property";
  name: string;
  spans: Span[];
}

/** A body's footnotes, at its end. */
export interface Footnotes {
  kind: "footnotes";
  items: Footnote[];
}

export interface Footnote {
  kind: "footnote";
  /** Unique within its body. */
  number: number;
  /** Whether the text refers to it. */
  cited: boolean;
  blocks: Block[];
}

export type Span =
  | { kind: "text"; text: string }
  | { kind: "code"; text: string }
  | { kind: "formula"; tex: string }
  | { kind: "break" }
  | { [Kind in Emphasis]: { kind: Kind; spans: Span[] } }[Emphasis]
  | Link
  | NodeLink
  | Image
  | FootnoteMark
  | Anchor;

export type Emphasis =
  | "strong"
  | "italic"
  | "struck"
  | "underlined"
  | "marked"
  | "subscript"
  | "superscript"
  | "key";

export interface FootnoteMark {
  kind: "footnote-mark";
  number: number;
}

/** A place that a writer named with `id`. It shows nothing. */
export interface Anchor {
  kind: "anchor";
  /** Prefixed, so that it captures no anchor of the page's own. */
  id: string;
}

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
  | { kind: "heading"; anchor: string }
  | { kind: "file"; id: string };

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
  /** Set where it is one of the wiki's own files. */
  fileId: string | null;
  alt: string;
  /** In pixels, where the writer gave one. */
  width: number | null;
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
