import { Navigator } from "expo-router";
import type { ReactNode } from "react";
import { CrashScreen } from "../crash/crash-screen";

/**
 * A browser has no headers or transitions to draw, so each screen is one element. The router's own
 * stack would draw a frame for every screen in it at each step.
 */
export function ScreenStack(): ReactNode {
  return (
    <Navigator unstable_screenErrorBoundary={CrashScreen}>
      <Screens />
    </Navigator>
  );
}

function Screens(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <div className="stack">
        {state.routes.map(({ key }, index) => (
          <div key={key} className="box screen" aria-hidden={index !== state.index}>
            {descriptors[key]?.render()}
          </div>
        ))}
      </div>
    </NavigationContent>
  );
}
