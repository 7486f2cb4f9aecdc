type Failover = <Result>(callNode: (url: string) => Promise<Result>) => Promise<Result>;

/**
 * The returned function tries each of `urls` once, starting with the last one that succeeded. When
 * all fail, it rejects with the last error.
 */
export function createFailover(urls: string[]): Failover {
  let preferredUrl = urls[0];
  return async (callNode) => {
    let lastError: unknown;
    for (const url of new Set([preferredUrl, ...urls])) {
      try {
        const result = await callNode(url);
        preferredUrl = url;
        return result;
      } catch (error) {
        lastError = error;
      }
    }
    throw lastError;
  };
}
