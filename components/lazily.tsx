import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

type Lazy<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/**
 * A component whose code loads on first use. Unlike `React.lazy`, it draws at once when preloaded,
 * with no Suspense delay, and tries again after a failed load.
 */
export function lazily<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = null,
): Lazy<Props> {
  let loaded: { View: ComponentType<Props> } | undefined;
  const preload = async (): Promise<typeof loaded> => (loaded ??= { View: await load() });

  function Lazily(props: Props): ReactNode {
    const [ready, setReady] = useState(loaded);
    const [failure, setFailure] = useState<Error>();
    useEffect(() => {
      if (!ready) preload().then(setReady, setFailure);
    }, [ready]);

    if (failure) throw failure;
    return ready ? <ready.View {...props} /> : fallback;
  }

  return Object.assign(Lazily, { preload });
}
