import { inks } from "@aiwiki/protocol/drawings/inks";
import { screen, waitFor } from "@testing-library/react-native";
import { Path, Text as SvgText } from "react-native-svg";
import { links } from "@/navigation/links";
import { newWiki, openApp, press } from "@/testing/open-app";

test("a phone draws code, a diagram and a formula, and unfolds a callout", async () => {
  const wiki = await newWiki();
  const body_md = [
    "```python\nimport os\n```",
    "```mermaid\ngraph LR\nDraft --> Published\n```",
    "The area is $r^2$.",
    "> [!tip]- More\n> Folded away.",
  ].join("\n\n");
  await openApp(links.page(wiki.id, await wiki.add("Drawn", { body_md })), wiki.owner);

  await waitFor(() => expect(screen.getByText("import")).toHaveStyle({ color: inks.light.red }));
  expect(screen.getByLabelText("r^2").findAllByType(Path)).toHaveLength(2);
  const labels = screen.getByLabelText("Diagram").findAllByType(SvgText);
  expect(labels.map(({ props }) => props.children)).toEqual(["Draft", "Published"]);

  expect(screen.queryByText("Folded away.")).toBeNull();
  await press("More");
  expect(screen.getByText("Folded away.")).toBeVisible();
  await press("Enlarge");
  expect(await screen.findByLabelText("Zoom in")).toBeVisible();
});
