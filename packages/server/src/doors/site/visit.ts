import type { Request, Response } from "express";
import type { Publication } from "../../features/publishing/public-wiki";
import type { Setting } from "./pages/frame";
import type { ReplyCache } from "./replies";

/** One anonymous request to a public wiki. */
export interface Visit extends Publication {
  cached: ReplyCache;
  request: Request;
  response: Response;
  origin: string;
  setting: Setting;
}
