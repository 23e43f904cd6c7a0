import { defineJob } from "../../../support/workers/jobs";
import { ArticlePage, type ArticleProps } from "./article-page";
import { htmlOf } from "./frame";

export const articleHtmlJob = defineJob(
  "draw a public page",
  (props: ArticleProps): string => htmlOf(<ArticlePage {...props} />),
  ({ page }) =>
    [page.node, ...page.sections].reduce((size, { body_md }) => size + body_md.length, 0),
  { isForReader: true },
);
