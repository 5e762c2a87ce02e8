type CodeMessage = { email: string; code: string; lifetimeMinutes: number };

export interface CodeSender {
  /** Resolves once the message has been accepted for delivery. */
  sendCode(message: CodeMessage): Promise<void>;
}
