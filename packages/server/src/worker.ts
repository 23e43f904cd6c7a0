// What a worker thread runs. It loads every module that defines a job.
import "./history/undo/planning-job";
import "./links/stored-links";
import "./search/hits";
import "./search/index-rows";
import "./site/pages/article-html";
import "./tree/write/edit-node";
import "./tree/write/new-nodes";

export { answerCall as default } from "./workers/jobs";
