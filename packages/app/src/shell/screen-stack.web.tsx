import { Navigator, useNavigation, useRoute } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { returnFocusTo } from "@/device/focus.web";
import { CrashScreen } from "@/features/crash/crash-screen";

/**
 * A browser has no headers or transitions to draw, so each screen is one element. The router's own
 * stack would draw a frame for every screen in it at each step.
 */
export function ScreenStack(): ReactNode {
  useWithoutAnchor();
  return (
    <Navigator unstable_screenErrorBoundary={CrashScreen}>
      <Screens />
    </Navigator>
  );
}

/** A layout gets the params of the screen that it opens on. Its anchor would end every later address. */
function useWithoutAnchor(): void {
  const navigation = useNavigation<{ replaceParams: (params: object) => void }>();
  const { params } = useRoute();
  useEffect(() => {
    if (!params || !("#" in params)) return;
    // With the last two, the router would open that screen once more.
    const own = Object.entries(params).filter(
      ([name]) => !["#", "screen", "params"].includes(name),
    );
    navigation.replaceParams(Object.fromEntries(own));
  }, [navigation, params]);
}

function Screens(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <div className="stack">
        {state.routes.map(({ key }, index) => (
          <Layer key={key} covered={index !== state.index}>
            {descriptors[key]?.render()}
          </Layer>
        ))}
      </div>
    </NavigationContent>
  );
}

/** When it is uncovered, the keyboard goes on from where it was. */
function Layer({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode {
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!covered) returnFocusTo(lastFocused.current);
  }, [covered]);
  return (
    <div
      className="box screen"
      aria-hidden={covered}
      onFocus={({ target }) => (lastFocused.current = target)}
    >
      {children}
    </div>
  );
}
