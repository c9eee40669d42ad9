/**
 * A rule said no. The message is written for the owner and never holds an amount, so it may be shown
 * while numbers are hidden. `field` names the form field that it belongs beside.
 */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** The free tier said no; the screen answers by opening the Paywall. */
export class NeedsPremium extends Refusal {}
