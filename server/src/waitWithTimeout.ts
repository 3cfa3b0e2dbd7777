/** Resolves to false if `promise` is still pending after `timeoutMs`. */
export const waitWithTimeout = async (
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<boolean> => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<'timeout'>(resolve => {
    timer = setTimeout(() => resolve('timeout'), timeoutMs);
  });
  try {
    return (await Promise.race([promise, timeout])) !== 'timeout';
  } finally {
    clearTimeout(timer);
  }
};
