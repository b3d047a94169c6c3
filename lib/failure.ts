export type FailureReason =
  | 'unreachable'
  | 'server'
  | 'garbled'
  | 'denied'
  | 'storage'
  | 'wrong_code'
  | 'wrong_password'
  | 'weak_password'
  | 'same_password'
  | 'bad_email'
  | 'too_many_tries'
  | 'sign_in_refused';

/** Something went wrong, as opposed to a `Refused`, where an ordering rule said no. */
export class Failure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(reason);
    this.reason = reason;
  }
}
