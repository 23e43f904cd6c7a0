// The oxlint rules that hold the layers. A package's `layers.json` lists the parts of its `src`, top
// layer first. A part may import itself and the layers below, but not its neighbours.
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

/** @typedef {{ name: string, layer: number }} Part */
/** @typedef {{ source?: { value?: unknown } | null }} Import */
/** @typedef {{ filename: string, report(fault: { node: object, message: string }): void }} Context */

/**
 * @param {string[][]} layers
 * @param {string} file Relative to `src`.
 * @returns {Part | undefined}
 */
function partOf(layers, file) {
  const bare = file.replace(/(?:\.web)?\.\w+$/, "");
  const parts = layers.flatMap((names, layer) => names.map((name) => ({ name, layer })));
  return parts
    .filter(({ name }) => `${bare}/`.startsWith(`${name}/`))
    .sort((one, other) => other.name.length - one.name.length)[0];
}

/**
 * What is wrong with one import, if anything.
 * @param {string[][]} layers
 * @param {string} file Relative to `src`.
 * @param {string} specifier
 * @returns {string | undefined}
 */
function faultOf(layers, file, specifier) {
  if (!/^(?:\.|@\/)/.test(specifier)) return undefined;
  const target = specifier.startsWith("@/")
    ? specifier.slice(2)
    : path.posix.join(path.posix.dirname(file), specifier);
  if (target.startsWith("../")) return undefined;
  const [from, to] = [partOf(layers, file), partOf(layers, target)];
  if (!from || !to) return `Give ${from ? target : file} its place in layers.json.`;
  if (from.name === to.name || from.layer < to.layer) return undefined;
  return `${from.name} may not import ${to.name}, which is not below it in layers.json.`;
}

const direction = {
  /** @param {Context} context */
  create(context) {
    const filename = context.filename.replaceAll(path.sep, "/");
    const [, home, file = ""] = /^(.*\/packages\/[^/]+)\/src\/(.*)$/.exec(filename) ?? [];
    const table = `${home}/layers.json`;
    if (!existsSync(table)) return {};
    const layers = JSON.parse(readFileSync(table, "utf8"));
    const ownName = `@aiwiki/${path.basename(home ?? "")}/`;
    /** @param {Import} node */
    function check(node) {
      const specifier = node.source?.value;
      const message =
        typeof specifier === "string" && faultOf(layers, file, specifier.replace(ownName, "@/"));
      if (message) context.report({ node, message });
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportNamedDeclaration: check,
      ExportAllDeclaration: check,
    };
  },
};

const SQL_MODULES = /^(?:kysely|pg)(?:$|\/)|\/node-fragments$/;
const QUERY_STARTS = /^(?:selectFrom|insertInto|updateTable|deleteFrom|executeQuery|transaction)$/;

const noSql = {
  /** @param {Context} context */
  create(context) {
    const message = "A door holds no SQL. Call a feature.";
    return {
      /** @param {Import} node */
      ImportDeclaration(node) {
        if (SQL_MODULES.test(String(node.source?.value))) context.report({ node, message });
      },
      /** @param {{ property: { name?: string } }} node */
      MemberExpression(node) {
        if (QUERY_STARTS.test(node.property.name ?? "")) context.report({ node, message });
      },
    };
  },
};

export default { meta: { name: "layers" }, rules: { direction, "no-sql": noSql } };
