import type { Language } from '@nearhand/shared/i18n';

/** Every field is plain text. The layout escapes it. */
export interface Mail {
  to: string;
  language: Language;
  subject: string;
  paragraphs: string[];
  /** Rendered in a highlighted box, for example a note or a sign-in code. */
  highlight?: string;
  action?: { label: string; url: string };
  footnote?: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}
