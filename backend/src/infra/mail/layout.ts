import escapeHtml from 'escape-html';

/** A mail's words. They are all plain text, and are escaped for the HTML part. */
export interface Mail {
  to: string;
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  /** Something to type, shown large. */
  code?: string;
  footnote?: string;
}

const BRAND = '#4F5FCF';
const FONT = "font-family:Pretendard,-apple-system,'Segoe UI',Roboto,sans-serif";

export function textOf({ paragraphs, action, code, footnote }: Mail): string {
  const parts = [
    ...paragraphs,
    action && `${action.label}: ${action.url}`,
    code && `Code: ${code}`,
  ];
  return [...parts, footnote, 'Respite'].filter(Boolean).join('\n\n');
}

export function htmlOf({ subject, paragraphs, action, code, footnote }: Mail): string {
  const paragraph = (words: string, style: string): string =>
    `<p style="margin:0 0 16px;${style}">${escapeHtml(words)}</p>`;
  const body = [
    `<h1 style="margin:0 0 16px;font-size:22px">${escapeHtml(subject)}</h1>`,
    ...paragraphs.map((words) => paragraph(words, 'font-size:16px;line-height:24px')),
    action &&
      `<p style="margin:24px 0"><a href="${escapeHtml(action.url)}" style="display:inline-block;padding:15px 28px;border-radius:14px;background:${BRAND};color:#FFFFFF;font-weight:700;text-decoration:none">${escapeHtml(action.label)}</a></p>`,
    code &&
      paragraph(
        code,
        'padding:14px;border-radius:12px;background:#F3F3F3;font:700 24px monospace;letter-spacing:4px;text-align:center',
      ),
    footnote && paragraph(footnote, 'font-size:13px;line-height:19px;color:#6B6B6B'),
  ];
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title>
<body style="margin:0;padding:24px 12px;background:#F8F8F8;color:#1A1A1A;${FONT}">
<table role="presentation" align="center" width="100%" cellspacing="0" cellpadding="0" style="max-width:520px;background:#FEFEFE;border-radius:20px">
<tr><td style="padding:22px 28px;border-radius:20px 20px 0 0;background:${BRAND};background-image:linear-gradient(135deg,${BRAND},#764BA2);color:#FFFFFF;font-size:24px;font-weight:800">Respite</td></tr>
<tr><td style="padding:28px 28px 12px">${body.filter(Boolean).join('\n')}</td></tr>
</table></body></html>`;
}
