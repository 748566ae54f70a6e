import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { StartupError } from '../config.ts';
import { describeError } from '../db/errors.ts';
import type { NotificationCategory, PushDevice } from '../schemas/notifications.ts';

/** With it, an adapter needs no store of tokens of its own. */
export interface PushTarget extends PushDevice {
  /** The Android notification channel. The app creates one per category. */
  channelId: NotificationCategory;
}

/** Delivers push notifications. The deployer supplies the implementation. */
export interface PushGateway {
  /** `token` replaces the previous token of `userId`, and no longer belongs to any other user. */
  register(userId: string, token: string): Promise<void>;
  /** `route` is the app path that a tap opens. */
  send(
    userId: string,
    title: string,
    body: string,
    route: string | undefined,
    target: PushTarget,
  ): Promise<void>;
}

const gatewayShapeSchema = z.object({ register: z.function(), send: z.function() });

/** Returns the export itself, not a copy, so that its methods keep their `this`. */
const adapterModuleSchema = z.object({
  default: z.custom<PushGateway>((value) => gatewayShapeSchema.safeParse(value).success),
});

/** Imports the deployer's adapter. A relative `modulePath` starts from the working directory. */
export async function loadPushGateway(modulePath: string): Promise<PushGateway> {
  const adapterModule: unknown = await import(pathToFileURL(modulePath).href).catch((error: unknown) => {
    throw new StartupError(`Cannot load PUSH_ADAPTER_MODULE ${modulePath}: ${describeError(error)}`);
  });
  const { data } = adapterModuleSchema.safeParse(adapterModule);
  if (!data) {
    throw new StartupError(
      `The default export of PUSH_ADAPTER_MODULE ${modulePath} must have the functions register and send`,
    );
  }
  return data.default;
}
