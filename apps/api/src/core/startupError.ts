/** A failure that the operator can fix. Its message is one line with the cause and the fix. */
export class StartupError extends Error {
  constructor(message: string) {
    // An OpenSSL message, which `message` may quote, ends in a newline.
    super(message.replaceAll('\n', ''));
  }
}

/** Runs a process entry point, and ends a `StartupError` in its message with no stack trace. */
export async function runEntryPoint(entryPoint: () => Promise<void>): Promise<void> {
  try {
    await entryPoint();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Converts a failure of `listening` to a `StartupError` that names `settingName`. */
export async function waitForListener<Result>(
  listening: Promise<Result>,
  settingName: string,
  port: number,
  hostSettingName = 'HOST',
): Promise<Result> {
  try {
    return await listening;
  } catch (error) {
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that holds it, or set ${settingName} to a free port.`
        : `Cannot listen on port ${port} (${message}): check ${hostSettingName} and ${settingName}.`,
    );
  }
}
