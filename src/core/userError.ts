import { ApiError } from './api/apiError';

const UNEXPECTED_ERROR_MESSAGE = 'Das hat leider nicht geklappt. Bitte versuchen Sie es erneut.';

/** An error that originates on the device and has German text for the member. */
export class UserError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.name = 'UserError';
    this.userMessage = userMessage;
  }
}

/** Returns the German text to show for any error. */
export function getUserMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.problem.message;
  }
  return error instanceof UserError ? error.userMessage : UNEXPECTED_ERROR_MESSAGE;
}
