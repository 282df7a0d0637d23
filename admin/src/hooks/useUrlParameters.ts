import { useSearchParams } from "react-router";

type UpdateParameters = (changes: Record<string, string | null | undefined>) => void;

/** Keeps filters in the URL, so that they survive a reload. An empty value removes its parameter. */
export function useUrlParameters(): [Record<string, string | undefined>, UpdateParameters] {
  const [searchParams, setSearchParams] = useSearchParams();

  const updateParameters: UpdateParameters = changes => {
    const nextParams = new URLSearchParams(searchParams);
    for (const [name, value] of Object.entries(changes)) {
      if (value) nextParams.set(name, value);
      else nextParams.delete(name);
    }
    // Without flushSync the router renders in a transition, and the next click can see old values.
    setSearchParams(nextParams, { replace: true, preventScrollReset: true, flushSync: true });
  };

  return [Object.fromEntries(searchParams), updateParameters];
}
