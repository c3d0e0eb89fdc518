import type { Language } from '@nearhand/shared/i18n';

/** Every field is plain text. The layout escapes it. */
export interface Mail {
  to: string;
  language: Language;
  subject: string;
  paragraphs: string[];
  /** Set apart from the paragraphs: someone's note, or a code to type. */
  highlight?: string;
  action?: { label: string; url: string };
  footnote?: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}
