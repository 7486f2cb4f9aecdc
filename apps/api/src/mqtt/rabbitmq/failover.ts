type Failover = <Result>(callNode: (url: string) => Promise<Result>) => Promise<Result>;

/** `fetch` wraps a network error, and the error for a host with several addresses has no message. */
function describeCause(error: Error): string {
  const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
  return message || String(code);
}

/**
 * The returned function tries each of `urls` once, starting with the last one that succeeded. When
 * all fail, its error names each distinct cause.
 */
export function createFailover(urls: string[]): Failover {
  let preferredUrl = urls[0];
  return async (callNode) => {
    const causes = new Set<string>();
    for (const url of new Set([preferredUrl, ...urls])) {
      try {
        const result = await callNode(url);
        preferredUrl = url;
        return result;
      } catch (error) {
        causes.add(describeCause(error as Error));
      }
    }
    throw new Error([...causes].join('; '));
  };
}
