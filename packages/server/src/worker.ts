// What a worker thread runs. It loads every module that defines a job.
import "./features/check/digest";
import "./features/check/find-flaws";
import "./features/drawings/check-diagrams";
import "./features/drawings/find-drawables";
import "./features/erasing/sweep-history";
import "./features/history/changed-lines";
import "./features/history/undo/decide";
import "./features/links/anchors";
import "./features/links/stored-links";
import "./features/publishing/markdown/bodies";
import "./features/publishing/summary";
import "./features/review/replay";
import "./features/search/hit-text";
import "./features/search/index-rows";
import "./doors/site/pages/article-html";
import "./features/tree/write/edit-node";
import "./features/tree/write/link-by-name";
import "./features/tree/write/measure-step";
import "./features/tree/write/join-bodies";
import "./features/tree/write/new-nodes";

export { answerCall as default } from "./support/workers/jobs";
