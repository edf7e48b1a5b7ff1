import {CODE_MINUTES} from './codes';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail could not be handed over. */
  send(mail: Mail): Promise<unknown>;
}

export const signInMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Loopling sign-in code`,
  text: [
    `Enter this code in Loopling to sign in: ${code}`,
    `It works once, for the next ${CODE_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this message.",
  ].join('\n\n'),
});
