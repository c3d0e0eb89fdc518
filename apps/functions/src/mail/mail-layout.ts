import { getTextDirection } from '@nearhand/shared/i18n';
import escape from 'escape-html';
import type { Mail } from './mail.types';

export function renderMailText({ paragraphs, highlight, action, footnote }: Mail): string {
  return [...paragraphs, highlight, action && `${action.label}: ${action.url}`, footnote]
    .filter(Boolean)
    .join('\n\n');
}

export function renderMailHtml({ language, subject, paragraphs, highlight, action, footnote }: Mail): string {
  const blocks = [
    '<p style="color:#0958d9;font-size:18px;font-weight:700;margin:0">Nearhand</p>',
    `<h1 style="font-size:22px;line-height:1.3">${escape(subject)}</h1>`,
    ...paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`),
    highlight &&
      `<p dir="auto" style="background:#e6f4ff;border-radius:8px;font-size:20px;padding:16px;white-space:pre-wrap">${escape(highlight)}</p>`,
    action &&
      `<p><a href="${escape(action.url)}" style="background:#0958d9;border-radius:10px;color:#ffffff;display:inline-block;font-weight:700;padding:14px 24px;text-decoration:none">${escape(action.label)}</a></p>`,
    footnote && `<p style="color:#595959;font-size:13px">${escape(footnote)}</p>`,
  ];
  return `<!doctype html>
<html lang="${language}" dir="${getTextDirection(language)}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${escape(subject)}</title></head>
<body style="background:#f5f5f5;color:#262626;font:15px/1.5 system-ui,sans-serif;margin:0;padding:16px">
<div dir="${getTextDirection(language)}" style="background:#ffffff;border-radius:12px;margin:auto;max-width:520px;overflow-wrap:break-word;padding:24px">
${blocks.filter(Boolean).join('\n')}
</div>
</body>
</html>`;
}
