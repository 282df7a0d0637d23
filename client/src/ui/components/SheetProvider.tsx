import { PortalProvider } from "@gorhom/portal";
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useLayoutEffect,
  useState,
} from "react";
import { View } from "react-native";
import { layout } from "../tokens";
import { DoubleTapGuard } from "./DoubleTapGuard";

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders every `Sheet` above `children`. Sheet content sees only the contexts around this provider. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);

  return (
    <SetOpenCountContext value={setOpenCount}>
      <PortalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={layout.fill}>
          {children}
        </View>
      </PortalProvider>
      <DoubleTapGuard key={openCount} />
    </SetOpenCountContext>
  );
}

/** Hides the app from screen readers while the caller is mounted. `aria-modal` is iOS only. */
export function useHideAppFromScreenReaders(): void {
  const setOpenCount = useContext(SetOpenCountContext);

  useLayoutEffect(() => {
    setOpenCount?.(count => count + 1);
    return () => setOpenCount?.(count => count - 1);
  }, [setOpenCount]);
}
