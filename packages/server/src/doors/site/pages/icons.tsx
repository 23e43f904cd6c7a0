import type { ReactNode } from "react";

const STROKES = {
  search: "M12 7A5 5 0 1 1 2 7a5 5 0 0 1 10 0zM10.5 10.5l4 4",
  menu: "M1 3h14M1 8h14M1 13h14",
};

export function Icon({ name }: { name: keyof typeof STROKES }): ReactNode {
  return (
    <svg className="icon" viewBox="0 0 16 16" aria-hidden>
      <path d={STROKES[name]} />
    </svg>
  );
}
