const PUSH_TIMEOUT_MS = 5000;

/** Rejects when the gateway call `request` has not settled within PUSH_TIMEOUT_MS. */
export async function awaitWithTimeout(request: Promise<void>): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`The push adapter did not answer within ${PUSH_TIMEOUT_MS} ms`)),
      PUSH_TIMEOUT_MS,
    );
  });
  try {
    await Promise.race([request, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
