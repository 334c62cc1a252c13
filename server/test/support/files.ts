import { createHash } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import type { Client } from './clients';

export const MEGABYTE = 1024 * 1024;

/** A one-page PDF, padded to `size` bytes if given. Its Japanese font is not embedded, so a viewer needs the CMaps. */
export function pdfFile(text = '乗務割 Roster', size = 0): Buffer {
  const content = `BT /F1 28 Tf 60 760 Td <${Buffer.from(text, 'utf16le').swap16().toString('hex')}> Tj ET`;
  const font = '/BaseFont /HeiseiKakuGo-W5';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    `<< /Type /Font /Subtype /Type0 ${font} /Encoding /UniJIS-UCS2-H /DescendantFonts [6 0 R] >>`,
    `<< /Type /Font /Subtype /CIDFontType0 ${font} /FontDescriptor 7 0 R /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> >>`,
    '<< /Type /FontDescriptor /FontName /HeiseiKakuGo-W5 /Flags 4 >>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  const tenDigits = (offset: number) => String(offset).padStart(10, '0');
  objects.forEach((object, index) => {
    table += `${tenDigits(body.length)} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const tail = (offset: number) =>
    `${table}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${tenDigits(offset)}\n%%EOF\n`;
  body = body.padEnd(size - tail(0).length, '\n');
  return Buffer.from(body + tail(body.length));
}

/** Node's OpenSSL leaves this cipher out. */
function rc4(key: Buffer, data: Buffer): Buffer {
  const state = Array.from({ length: 256 }, (_, index) => index);
  function swapAndAdd(a: number, b: number) {
    const first = state[a]!;
    state[a] = state[b]!;
    state[b] = first;
    return state[a] + first;
  }
  for (let i = 0, j = 0; i < 256; i += 1) swapAndAdd(i, (j = (j + state[i]! + key[i % key.length]!) % 256));
  let j = 0;
  return Buffer.from(
    data.map((byte, index) => {
      j = (j + state[index + 1]!) % 256;
      return byte ^ state[swapAndAdd(index + 1, j) % 256]!;
    }),
  );
}

/** One blank page behind a password, by revision 2 of the PDF standard's security handler. */
export function lockedPdfFile(password: string): Buffer {
  const padding = Buffer.from('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a', 'hex');
  const owner = Buffer.alloc(32, 1);
  const seed = [Buffer.concat([Buffer.from(password), padding], 32), owner, Buffer.alloc(4, 0xff), Buffer.from('id')];
  const key = createHash('md5').update(Buffer.concat(seed)).digest().subarray(0, 5);
  const lock = `/Filter /Standard /V 1 /R 2 /P -1 /O <${owner.toString('hex')}> /U <${rc4(key, padding).toString('hex')}>`;
  return Buffer.from(pdfFile('').toString().replace('/Root', `/Encrypt << ${lock} >> /ID [(id) (id)] /Root`));
}

/** A grey gradient. */
export function pngFile(width = 240, height = 160): Buffer {
  const word = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type: string, data: Buffer) => {
    const content = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([word(data.length), content, word(crc32(content))]);
  };
  const row = Buffer.from(Array.from({ length: width + 1 }, (_, x) => x % 256));
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([word(width), word(height), Buffer.from([8, 0, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.concat(Array(height).fill(row)))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

export function upload(client: Client, content: Buffer, name = 'roster.pdf', type = 'application/pdf') {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)], { type }), name);
  return client.post('/attachments', form);
}
