/** Delivers push notifications. The deployer supplies the implementation. */
export interface PushGateway {
  register(userId: string, token: string): Promise<void>;
  /** `route` is the app path that a tap opens. */
  send(userId: string, title: string, body: string, route?: string): Promise<void>;
}
