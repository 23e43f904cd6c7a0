// What a worker thread runs. It loads every module that defines a job.
import "./features/history/undo/planning-job";
import "./features/links/stored-links";
import "./features/search/hits";
import "./features/search/index-rows";
import "./doors/site/pages/article-html";
import "./features/tree/write/edit-node";
import "./features/tree/write/new-nodes";

export { answerCall as default } from "./support/workers/jobs";
